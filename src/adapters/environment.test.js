import { readFileSync } from 'node:fs';

import { readEnvironment } from './environment.js';

const exampleNames = readFileSync('.env.example', 'utf8').match(/^EXPO_PUBLIC_\w+/gm);

beforeEach(() => exampleNames.forEach((name) => (process.env[name] = name.toLowerCase())));

test('the variables in .env.example are sufficient', () => {
    expect(readEnvironment().firebaseConfig.projectId).toBe('expo_public_firebase_project_id');
});

test.each(exampleNames)('throws an error that names %s when it is blank', (name) => {
    process.env[name] = ' ';

    expect(readEnvironment).toThrow(name);
});
