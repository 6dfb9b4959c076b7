import { getDogRole } from './roles.js';

const NOW = 1000;
const DOG = { ownerId: 'owner', deletedAt: null };
const SHARE = { role: 'trainer', status: 'active', expiresAt: null };

test.each([
    ['the owner, despite an expired share', DOG, { ...SHARE, expiresAt: 0 }, 'owner', 'owner'],
    ['a member 1 ms before expiry', DOG, { ...SHARE, expiresAt: NOW + 1 }, 'member', 'trainer'],
    ['a member at expiry', DOG, { ...SHARE, expiresAt: NOW }, 'member', null],
    ['a revoked member', DOG, { ...SHARE, status: 'revoked' }, 'member', null],
    ['a non-member', DOG, undefined, 'nonMember', null],
    ['the owner of a deleted dog', { ...DOG, deletedAt: NOW }, undefined, 'owner', null],
])('getDogRole for %s', (description, dog, share, userId, expected) => {
    expect(getDogRole(dog, share, userId, NOW)).toBe(expected);
});
