import { Platform } from 'react-native';

/** Overrides the platform that an adapter sees, until `jest.restoreAllMocks`. */
export function setPlatform(os, version) {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
