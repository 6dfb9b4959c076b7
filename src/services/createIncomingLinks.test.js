import { createFakeLinks } from '../../dev/fakes/createFakeLinks.js';
import { createIncomingLinks } from './createIncomingLinks.js';

test('returns the launch URL once', async () => {
    const incomingLinks = createIncomingLinks({ links: createFakeLinks({ initialUrl: 'trotwell://dogs' }) });

    expect([await incomingLinks.takePendingUrl(), await incomingLinks.takePendingUrl()]).toEqual([
        'trotwell://dogs',
        null,
    ]);
});

test('holds a URL that arrives without a subscriber', async () => {
    const links = createFakeLinks();
    const incomingLinks = createIncomingLinks({ links });

    links.emitUrl('trotwell://dogs');

    expect(await incomingLinks.takePendingUrl()).toBe('trotwell://dogs');
});

test('returns the launch URL of a second activity', async () => {
    const links = createFakeLinks();
    const incomingLinks = createIncomingLinks({ links });
    await incomingLinks.takePendingUrl();

    incomingLinks.resetLaunchUrl();
    links.getInitialUrl = async () => 'trotwell://dogs';

    expect(await incomingLinks.takePendingUrl()).toBe('trotwell://dogs');
});
