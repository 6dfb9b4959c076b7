// Without this flag Expo replaces the global fetch with a native module, which Jest mocks.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
