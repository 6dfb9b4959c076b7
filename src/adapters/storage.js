import AsyncStorage from '@react-native-async-storage/async-storage';

export function createStorage() {
    return {
        getItem: (key) => AsyncStorage.getItem(key),
        setItem: (key, value) => AsyncStorage.setItem(key, value),
        removeItem: (key) => AsyncStorage.removeItem(key),
        getAllKeys: () => AsyncStorage.getAllKeys(),
        multiGet: (keys) => AsyncStorage.multiGet(keys),
        multiRemove: (keys) => AsyncStorage.multiRemove(keys),
        // AsyncStorage throws on an empty multiSet.
        multiSet: async (entries) => (entries.length > 0 ? AsyncStorage.multiSet(entries) : undefined),
    };
}
