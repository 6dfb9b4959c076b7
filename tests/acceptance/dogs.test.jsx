import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildShare } from '../support/buildStoredRecord.js';
import { addDog, addSession, addTreadmill } from '../support/fixtures.js';
import { press, typeText } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.jsx';
import { storeDogHistory } from '../support/sessionHistory.js';

const getRouteName = (app) => app.navigationRef.getCurrentRoute().name;
const loadDog = async (app) => (await app.services.store.loadRecords('dog'))[0];
const loadWeights = (app) => app.services.store.loadRecords('weightEntry', app.dog.id);
const loadPhotos = async (app) => app.services.store.loadRecords('photo', (await loadDog(app)).id);

async function save(app, buttonName) {
    const editorName = getRouteName(app);
    await press(buttonName);
    await waitFor(() => expect(getRouteName(app)).not.toBe(editorName));
}

function setUnits({ store, userId, auth }, unitsDistance, unitsWeight) {
    const { email } = auth.getSnapshot().user;
    return store.saveRecord('user', { id: userId }, { email, unitsDistance, unitsWeight });
}

function addWeight({ store, adapters }, dog, fields) {
    return store.saveRecord('weightEntry', { id: adapters.createId(), parentId: dog.id }, fields);
}

/** Opens `routeName` for a new dog with `fields`, after `setUp(context, dog)`. */
async function openDogScreen(routeName, { fields, setUp, params } = {}) {
    const app = await renderApp({
        async setUp(context) {
            const dog = await addDog(context, fields);
            await setUp?.(context, dog);
            return { dog };
        },
    });
    await app.navigate(routeName, { dogId: app.dog.id, ...params });
    return app;
}

async function waitForOutput(app) {
    await waitFor(() => expect(app.adapters.files.outputs).toHaveLength(1));
    return app.adapters.files.outputs[0];
}

describe('dog list', () => {
    test('a dog added from the empty list appears with its role', async () => {
        const app = await renderApp();
        await app.navigate('Tabs', { screen: 'Dogs' });

        await press('Add a dog');
        await typeText('Name', '  Zoë ');
        await save(app, 'Save dog');

        expect(await screen.findByRole('button', { name: 'Zoë, Owner' })).toBeOnTheScreen();
    });

    test('a long list is searched despite a typo', async () => {
        const names = ['Bella', 'Bruno', 'Juniper', 'Mabel', 'Moss', 'Otis', 'Pip', 'Scout'];
        const app = await renderApp({
            setUp: async (context) => void (await Promise.all(names.map((name) => addDog(context, { name })))),
        });
        await app.navigate('Tabs', { screen: 'Dogs' });

        await typeText('Search dogs', 'junper');

        expect(screen.getAllByRole('button', { name: /, Owner$/ })).toEqual([screen.getByLabelText('Juniper, Owner')]);
    });
});

describe('dog editor', () => {
    test('saving in miles leaves the untouched fields exactly as they were', async () => {
        const fields = { weeklyGoalM: 10_000, walkMaxMs: 1.8, trotMaxMs: 4, shoulderHeightM: 0.52 };
        const app = await openDogScreen('DogEditor', { fields, setUp: (context) => setUnits(context, 'mi', 'lb') });

        await typeText('Breed', 'Beagle');
        await save(app, 'Save dog');

        expect(await loadDog(app)).toMatchObject({ ...fields, breed: 'Beagle' });
    });

    test('a goal of 5 mi is stored in whole metres, with its history', async () => {
        const app = await openDogScreen('DogEditor', { setUp: (context) => setUnits(context, 'mi', 'lb') });

        await typeText('Weekly goal', '5');
        await save(app, 'Save dog');

        expect(await loadDog(app)).toMatchObject({ weeklyGoalM: 8047, weeklyGoalHistory: [{ goalM: 8047 }] });
    });

    test('a cleared optional field is stored as null', async () => {
        const app = await openDogScreen('DogEditor', { fields: { breed: 'Beagle' } });

        await typeText('Breed', ' ');
        await save(app, 'Save dog');

        expect((await loadDog(app)).breed).toBeNull();
    });

    test('thresholds that do not increase get an inline message', async () => {
        await openDogScreen('DogEditor');

        await typeText('Trots from', '15');
        await press('Save dog');

        expect(await screen.findByText('Running must start at a higher speed than trotting.')).toBeOnTheScreen();
    });

    test('a shoulder height of 38 cm suggests 1.22 and 3.05 m/s', async () => {
        const app = await openDogScreen('DogEditor');

        await typeText('Shoulder height', '38');
        await press('Use these speeds');
        await save(app, 'Save dog');

        expect(await loadDog(app)).toMatchObject({ walkMaxMs: expect.closeTo(1.22), trotMaxMs: expect.closeTo(3.05) });
    });

    test('a failed save is shown and keeps what was typed', async () => {
        const app = await openDogScreen('DogEditor');
        await typeText('Breed', 'Beagle');
        app.adapters.storage.setFailingWrites(true);

        await press('Save dog');

        expect(await screen.findByText(/couldn’t save that/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Breed')).toHaveDisplayValue('Beagle');
    });

    test('the owner deletes a dog after confirming', async () => {
        const app = await openDogScreen('DogEditor');

        await press('Delete dog');
        await save(app, 'Delete');

        expect(await loadDog(app)).toBeUndefined();
    });

    test('a dog with a live session is not deleted', async () => {
        await openDogScreen('DogEditor', {
            async setUp(context, dog) {
                const { treadmill } = await addTreadmill(context);
                context.recording.startSession({ dog, treadmill });
            },
        });

        await press('Delete dog');

        expect(await screen.findByText('Finish or discard Juno’s live session first.')).toBeOnTheScreen();
    });
});

describe('weight', () => {
    test('20,5 is saved as 20.5 kg on the date of the route', async () => {
        const app = await openDogScreen('WeightEditor', { params: { date: '2026-08-24' } });

        await typeText('Weight', '20,5');
        await save(app, 'Save weight');

        expect(await loadWeights(app)).toMatchObject([{ kg: 20.5, date: '2026-08-24' }]);
    });

    test('20,5,1 gets an inline message and stays in the field', async () => {
        await openDogScreen('WeightEditor');

        await typeText('Weight', '20,5,1');
        await press('Save weight');

        expect(await screen.findByText(/Use only one comma or point/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Weight')).toHaveDisplayValue('20,5,1');
    });

    test('45.5 lb is still 45.5 lb after the units are switched twice, with a save in between', async () => {
        const app = await openDogScreen('WeightList', { setUp: (context) => setUnits(context, 'mi', 'lb') });
        await press('Add weight');
        await typeText('Weight', '45.5');
        await save(app, 'Save weight');

        await act(() => setUnits(app.services, 'km', 'kg'));
        await press(/^20\.6 kg/);
        await save(app, 'Save weight');
        await act(() => setUnits(app.services, 'mi', 'lb'));
        await press(/^45\.5 lb/);

        expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('45.5');
    });

    describe('with one entry', () => {
        const setUp = (context, dog) => addWeight(context, dog, { kg: 20, date: '2026-08-24' });

        test('the profile charts it', async () => {
            await openDogScreen('DogProfile', { setUp });

            expect(await screen.findByLabelText('Weight chart. 20.0 kg on 24 Aug 2026')).toBeOnTheScreen();
        });

        test('an edit shows in the list', async () => {
            const app = await openDogScreen('WeightList', { setUp });

            await press(/^20\.0 kg/);
            await typeText('Weight', '19.25');
            await save(app, 'Save weight');

            expect(await screen.findByRole('button', { name: '19.25 kg, 24 Aug 2026' })).toBeOnTheScreen();
        });

        test('deleting it empties the list', async () => {
            await openDogScreen('WeightList', { setUp });

            await press(/^20\.0 kg/);
            await press('Delete weight');
            await press('Delete');

            expect(await screen.findByText('No weights yet')).toBeOnTheScreen();
        });
    });
});

describe('photo', () => {
    async function pickPhoto() {
        await press('Add a photo');
        await press('Choose a photo');
        await screen.findByText('Frame the photo');
    }

    async function confirmPhoto() {
        await press('Use photo');
        await screen.findByRole('button', { name: 'Change photo' });
    }

    test('a photo chosen offline is still there after a restart', async () => {
        const app = await openDogScreen('DogProfile', { setUp: ({ adapters }) => adapters.network.setOnline(false) });

        await pickPhoto();
        await confirmPhoto();

        expect(await loadPhotos(await app.restart())).toHaveLength(1);
    });

    test('a photo framed for a new dog is saved with the dog', async () => {
        const app = await renderApp();
        await app.navigate('DogEditor');

        await pickPhoto();
        await confirmPhoto();
        await typeText('Name', 'Pip');
        await save(app, 'Save dog');

        expect(await loadPhotos(app)).toHaveLength(1);
    });

    test('a pinch narrows the crop', async () => {
        const app = await openDogScreen('DogProfile');
        await pickPhoto();

        const focus = { focalX: 100, focalY: 100 };
        await act(async () =>
            fireGestureHandler(getByGestureTestId('photo-pinch'), [
                { scale: 1, ...focus },
                { scale: 1, ...focus },
                { scale: 2, ...focus },
            ]),
        );
        await confirmPhoto();

        expect(app.adapters.imagePicker.crops[0].cropRect.width).toBe(750);
    });

    test('a drag to the right crops the left side', async () => {
        const app = await openDogScreen('DogProfile');
        await pickPhoto();

        await act(async () =>
            fireGestureHandler(getByGestureTestId('photo-pan'), [
                { translationX: 0 },
                { translationX: 0 },
                { translationX: 400 },
            ]),
        );
        await confirmPhoto();

        expect(app.adapters.imagePicker.crops[0].cropRect.originX).toBe(0);
    });

    test('the buttons frame the photo without a gesture', async () => {
        const app = await openDogScreen('DogProfile');
        await pickPhoto();

        await press('Zoom in');
        await press('Move photo down');
        await confirmPhoto();

        expect(app.adapters.imagePicker.crops[0].cropRect).toEqual({
            originX: 400,
            originY: 30,
            width: 1200,
            height: 1200,
        });
    });

    test('cancelling deletes the picked file', async () => {
        const app = await openDogScreen('DogProfile');
        await pickPhoto();

        await press('Cancel');

        expect(app.adapters.imagePicker.deletedUris).toHaveLength(1);
    });

    test('a blocked camera leads to the system settings', async () => {
        const app = await openDogScreen('DogProfile');
        app.adapters.imagePicker.setPickStatus('blocked');

        await press('Add a photo');
        await press('Take a photo');
        await press('Open settings');

        expect(app.adapters.systemSettings.getOpenCount()).toBe(1);
    });

    test('removing the photo deletes its record', async () => {
        const app = await openDogScreen('DogProfile');
        await pickPhoto();
        await confirmPhoto();

        await press('Change photo');
        await press('Remove photo');
        await screen.findByRole('button', { name: 'Add a photo' });

        expect(await loadPhotos(app)).toEqual([]);
    });
});

describe('export', () => {
    async function setUp(context, dog) {
        await addSession(context, dog, { notes: 'Recent note' });
        await addSession(context, dog, {
            notes: 'Older note',
            startedAt: context.adapters.clock.now() - 40 * millisecondsInDay,
        });
    }

    test('the PDF holds only the sessions of the chosen period', async () => {
        const app = await openDogScreen('DogReport', { setUp });

        await press('4 weeks', 'radio');
        await press('Share PDF');

        expect((await waitForOutput(app)).content.match(/\w+ note(?=<)/g)).toEqual(['Recent note']);
    });

    test('a saved PDF is confirmed', async () => {
        await openDogScreen('DogReport', { setUp });

        await press('Save PDF');

        expect(await screen.findByText('PDF saved.')).toBeOnTheScreen();
    });

    test('a cancelled save is not confirmed', async () => {
        const app = await openDogScreen('DogReport', { setUp });
        app.adapters.files.cancelNextSave();

        await press('Save PDF');
        await screen.findByRole('button', { name: 'Save PDF', busy: false });

        expect(screen.queryByText('PDF saved.')).toBeNull();
    });

    test('a failed export is shown', async () => {
        const app = await openDogScreen('DogReport', { setUp });
        app.adapters.files.failNext();

        await press('Share PDF');

        expect(await screen.findByText(/The PDF couldn’t be made/)).toBeOnTheScreen();
    });

    test('the sessions are shared as a CSV file', async () => {
        const app = await openDogScreen('DogReport', { setUp });

        await press(/^Share as a spreadsheet/);

        expect(await waitForOutput(app)).toMatchObject({
            fileName: expect.stringMatching(/^Trotwell-Juno-sessions-[\d-]+\.csv$/),
            content: expect.stringMatching(/Older note\r\n.*Recent note$/),
        });
    });

    test('the profile is shared as an image', async () => {
        const app = await openDogScreen('DogProfile', { setUp });

        await press('Share as image');
        await press('Share image');

        expect((await waitForOutput(app)).fileName).toMatch(/^Trotwell-Juno-profile-[\d-]+\.png$/);
    });
});

describe('roles', () => {
    const CONTROL_NAMES = ['Edit dog', 'Add a photo', 'Add weight', 'Sharing', 'Hand over', 'Export PDF', 'Leave'];

    // The phone stays offline, because the dog and its share exist only in the local store.
    async function openSharedDog(routeName, terms) {
        const app = await renderApp({
            async setUp({ store, adapters, userId }) {
                adapters.network.setOnline(false);
                const owner = { userId: 'another-user', email: 'owner@example.com' };
                const share = buildShare({ dogId: 'juno', owner, member: { userId, email: 'vet@example.com' } }, terms);
                await store.serverCopy.applyServerRecords('share', null, [{ id: `juno_${userId}`, ...share }]);
                return storeDogHistory(store, { id: 'juno', ownerId: owner.userId }, []);
            },
        });
        await app.navigate(routeName, { dogId: app.dog.id });
        return app;
    }

    async function listProfileControls() {
        await screen.findByText('Weight');
        return CONTROL_NAMES.filter((name) => screen.queryByRole('button', { name }));
    }

    test('the owner is offered everything but Leave', async () => {
        await openDogScreen('DogProfile');

        expect(await listProfileControls()).toEqual(CONTROL_NAMES.filter((name) => name !== 'Leave'));
    });

    test.each([
        ['coowner', ['Edit dog', 'Add a photo', 'Add weight', 'Export PDF', 'Leave']],
        ['trainer', ['Export PDF', 'Leave']],
        ['viewer', ['Export PDF', 'Leave']],
    ])('a %s is offered %j', async (role, expectedNames) => {
        await openSharedDog('DogProfile', { role });

        expect(await listProfileControls()).toEqual(expectedNames);
    });

    test('a co-owner cannot delete the dog', async () => {
        await openSharedDog('DogEditor', { role: 'coowner' });

        await screen.findByRole('button', { name: 'Save dog' });

        expect(screen.queryByRole('button', { name: 'Delete dog' })).toBeNull();
    });

    test.each(['DogEditor', 'WeightEditor'])('%s refuses a viewer', async (routeName) => {
        await openSharedDog(routeName, { role: 'viewer' });

        expect(await screen.findByText('Only the owner and co-owners can change this.')).toBeOnTheScreen();
    });

    test('a report starts no earlier than the member’s hideBefore', async () => {
        const hideBeforeAt = new Date(2020, 2, 2).getTime();
        const app = await openSharedDog('DogReport', { hideBefore: '2020-03-02', hideBeforeAt });

        await press('All time', 'radio');
        await press('Share PDF');

        expect((await waitForOutput(app)).content).toContain('Treadmill training, 2 Mar 2020 –');
    });

    test('an open profile closes when the share expires', async () => {
        const HOUR_MILLIS = 3600 * 1000;
        const app = await openSharedDog('DogProfile', { expiresAt: Date.now() + HOUR_MILLIS });
        await screen.findByText('Weight');

        await app.advanceClock(2 * HOUR_MILLIS);

        expect(await screen.findByText('This dog is no longer here')).toBeOnTheScreen();
    });
});
