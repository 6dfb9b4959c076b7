const PASTED_LIST = 'Name,Class\nJuno,Large\nMax,Large\nZoë,Small\nBjörn,Large\nMax,Small\nPip,Small\nScout,Large';
const LONG_NAME = 'Champion Sir Bartholomew Fluffington of Upper Nether Wallop';

async function openRunning({ seed, navigate }, routeName) {
    const competitionId = seed.competitions.running.id;
    await navigate('Competition', { competitionId });
    await navigate(routeName, { competitionId });
}

async function startRun({ seed, press, waitForText, setSpeed }, name) {
    await press(`Start ${name}`);
    await waitForText('Ready. Waiting');
    await setSpeed(seed.treadmills.garage.sensorId, 6.9);
}

export const scenarios = [
    {
        name: 'competition-setup',
        account: 'empty',
        async run({ evaluate, navigate, press, fill, waitForText, capture }) {
            await navigate('Tabs', { screen: 'Competitions' });
            await waitForText('Run your first competition');
            await capture('competitions-empty');
            await evaluate(({ services }) =>
                services.store.saveRecord(
                    'treadmill',
                    { id: 'club' },
                    { nickname: 'Club slatmill', rollerDiameterMm: 50 },
                ),
            );
            await press('Create a competition');
            await fill('Name', 'Winter Mill Sprint');
            await capture('competition-editor');
            await press('Create competition');
            await press('Add entrants');
            await press('Paste list');
            await fill('Entry list', `${PASTED_LIST}\nRex, Bella, Otis`);
            await press('Check the list');
            await capture('competition-paste-error');
            await fill('Entry list', PASTED_LIST);
            await press('Check the list');
            await capture('competition-paste-check');
            await press('Enter 7 dogs');
            await waitForText('Add dog');
            await capture('competition-entrants');
            await press('3, Zoë, Small');
            await capture('competition-entrant-actions');
        },
    },
    {
        name: 'competition-run',
        async run(driver) {
            const { seed, navigate, evaluate, press, waitForText, setSpeed, advanceClock, capture } = driver;
            const { sensorId } = seed.treadmills.garage;
            await navigate('Tabs', { screen: 'Competitions' });
            await waitForText('Leader');
            await capture('competitions');
            await navigate('Competition', { competitionId: seed.competitions.running.id });
            await capture('competition');
            await press('Continue the runs');
            await startRun(driver, 'Nala');
            await advanceClock(36);
            await capture('competition-run');
            await advanceClock(30);
            await waitForText('Up next: Otto');
            await waitForText('in Large');
            await capture('competition-result');
            await press('Start Otto');
            await advanceClock(3);
            await waitForText('Waiting for the belt to stop');
            await capture('competition-run-coasting');
            await setSpeed(sensorId, 0);
            await advanceClock(5);
            await setSpeed(sensorId, 4.2);
            await advanceClock(45);
            await evaluate(({ simulator }, id) => simulator.getSensor(id).setReachable(false), sensorId);
            await advanceClock(7);
            await capture('competition-run-sensor-lost');
            await advanceClock(30);
            await waitForText('Keep the measured part');
            await capture('competition-run-incomplete');
        },
    },
    {
        name: 'competition-results',
        async run(driver) {
            const { seed, evaluate, navigate, goBack, press, fill, findByText, waitForText, capture } = driver;
            await navigate('Leaderboard', { competitionId: seed.competitions.finished.id });
            await capture('competition-leaderboard');
            await goBack();
            await openRunning(driver, 'Leaderboard');
            await findByText('Koda').click();
            await press('Void run 1');
            await fill('Reason', 'Handler pushed the belt');
            await capture('competition-void');
            await press('Void run');
            await waitForText('Reason: Handler');
            await capture('competition-entrant-runs');
            await goBack();
            await press('Continue on another phone');
            await press('Get a continue code');
            await waitForText('Works once');
            await capture('competition-continue-code');
            await evaluate(
                ({ services }, competitionId) =>
                    services.callFunction('takeCompetitionLock', { competitionId, deviceId: 'second-phone' }),
                seed.competitions.running.id,
            );
            await press('Done');
            await goBack();
            await capture('competition-read-only');
            await navigate('ContinueCode');
            await fill('Continue code', 'K7M-2QX');
            await press('Continue on this phone');
            await capture('competition-takeover');
        },
    },
    {
        name: 'competition-small-phone',
        width: 320,
        height: 568,
        textScale: 2,
        async run(driver) {
            const { seed, evaluate, press, advanceClock, waitForText, capture } = driver;
            await evaluate(
                async ({ services }, { competitionId, name }) => {
                    const entrants = await services.store.loadRecords('entrant', competitionId);
                    const { id } = entrants.find((entrant) => entrant.name === 'Nala');
                    await services.competitions.updateEntrant(competitionId, id, { name });
                },
                { competitionId: seed.competitions.running.id, name: LONG_NAME },
            );
            await openRunning(driver, 'CompetitionRun');
            await startRun(driver, LONG_NAME);
            await advanceClock(20);
            await capture('competition-run-large-text');
            await advanceClock(45);
            await waitForText('in Large');
            await press('Leaderboard');
            await capture('competition-leaderboard-large-text', { height: 900 });
        },
    },
];
