import { listReadableDogs } from './listReadableDogs.js';

const listDogs = (dogs, shares = []) => listReadableDogs({ dogs, shares, userId: 'me', nowMillis: 1000 });

test('orders by name, whatever the case or accent', () => {
    const dogs = ['Zoë', 'bruno', 'Élan', 'Rex 10', 'Rex 2'].map((name) => ({ name, ownerId: 'me' }));

    expect(listDogs(dogs).map((dog) => dog.name)).toEqual(['bruno', 'Élan', 'Rex 2', 'Rex 10', 'Zoë']);
});

test('gives a shared dog the role of its share, and leaves out one whose share has expired', () => {
    const dogs = ['active', 'expired'].map((id) => ({ id, name: id, ownerId: 'other' }));
    const shares = [
        { dogId: 'active', role: 'viewer', status: 'active', expiresAt: 1001 },
        { dogId: 'expired', role: 'viewer', status: 'active', expiresAt: 1000 },
    ];

    expect(listDogs(dogs, shares)).toMatchObject([{ id: 'active', role: 'viewer' }]);
});
