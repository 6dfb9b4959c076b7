import { getStringAsync, setStringAsync } from 'expo-clipboard';

export function createClipboard() {
    return {
        copy: (text) => setStringAsync(text),
        read: () => getStringAsync(),
    };
}
