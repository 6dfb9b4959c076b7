import AsyncStorage from '@react-native-async-storage/async-storage';

export function createStorage() {
    return {
        getItem: (key) => AsyncStorage.getItem(key),
        setItem: (key, value) => AsyncStorage.setItem(key, value),
        removeItem: (key) => AsyncStorage.removeItem(key),
        getAllKeys: () => AsyncStorage.getAllKeys(),
        // AsyncStorage rejects an empty array in multiSet and multiRemove.
        multiGet: async (keys) => (keys.length > 0 ? AsyncStorage.multiGet(keys) : []),
        multiSet: async (entries) => (entries.length > 0 ? AsyncStorage.multiSet(entries) : undefined),
        multiRemove: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
    };
}
