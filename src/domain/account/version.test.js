import { isVersionOlder } from './version.js';

test.each([
    ['1.0.0', '1.0.1'],
    ['1.9.0', '1.10.0'],
    ['1.0.0', '2'],
    ['1.0.0', ' v1.1 '],
    ['1.0.0', 1.1],
])('treats %p as older than %p', (version, minimumVersion) => {
    expect(isVersionOlder(version, minimumVersion)).toBe(true);
});

test.each([
    ['1.0.0', '1.0.0'],
    ['1.0.0', '1.0'],
    ['1.10.0', '1.9.9'],
    ['1.0.0', null],
    ['1.0.0', 'latest'],
])('does not treat %p as older than %p', (version, minimumVersion) => {
    expect(isVersionOlder(version, minimumVersion)).toBe(false);
});
