import { createFakeStorage } from './createFakeStorage.js';

test('a kill inside multiSet keeps only the keys written before it', async () => {
    const storage = createFakeStorage();
    storage.killAtWrite(2);

    await expect(
        storage.multiSet([
            ['a', '1'],
            ['b', '2'],
        ]),
    ).rejects.toThrow();
    await expect(storage.setItem('c', '3')).rejects.toThrow();

    expect(await storage.restart().getAllKeys()).toEqual(['a']);
});

test('failAtWrite rejects one write and accepts the next', async () => {
    const storage = createFakeStorage();
    storage.failAtWrite(1);

    await expect(storage.setItem('a', '1')).rejects.toThrow();
    await storage.setItem('b', '2');

    expect(storage.getEntries()).toEqual([['b', '2']]);
});

test('cannot read a row over 2 MB', async () => {
    const storage = createFakeStorage([['large', 'x'.repeat(2 * 1024 * 1024 + 1)]]);

    await expect(storage.getItem('large')).rejects.toThrow('CursorWindow');
});
