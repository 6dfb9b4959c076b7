import { readFile } from 'node:fs/promises';
import path from 'node:path';

const PHOTO_PATH = path.join(import.meta.dirname, '../assets/dog.svg');
const REPORT_PAGE_PATH = 'docs/screenshots/report-pdf-page.jpg';
const A4_VIEWPORT = { width: 794, height: 1123 };
const TOAST_DURATION_SEC = 10;
const LONG_NAME = 'Champion Willowbrook’s Midnight Serenade of the Northern Sky';
const MORE_DOG_NAMES = ['Bella', 'Bramble', 'Mabel', 'Moss', 'Otis', 'Scout'];

const openDogList = ({ navigate }) => navigate('Tabs', { screen: 'Dogs' });

function saveDog({ evaluate }, id, changes) {
    return evaluate(({ services }, dog) => services.store.saveRecord('dog', { id: dog.id }, dog.changes), {
        id,
        changes,
    });
}

async function choosePhoto({ page, press, waitForText }) {
    const fileChooser = page.waitForEvent('filechooser');
    await press('Choose a photo');
    await (await fileChooser).setFiles(PHOTO_PATH);
    await waitForText('Frame the photo');
}

async function captureReportPage({ page, press }) {
    const download = page.waitForEvent('download');
    await press('Share PDF');
    const reportPage = await page.context().newPage();
    await reportPage.setViewportSize(A4_VIEWPORT);
    await reportPage.setContent(await readFile(await (await download).path(), 'utf8'));
    await reportPage.addStyleTag({ content: '.page + .page { display: none; }' });
    await reportPage.screenshot({ path: REPORT_PAGE_PATH, quality: 80, scale: 'css' });
    await reportPage.close();
}

export const scenarios = [
    {
        name: 'profile',
        async run(driver) {
            const { seed, navigate, goBack, press, capture } = driver;
            await navigate('DogProfile', { dogId: seed.dogs.juno.id });
            await capture('dog-profile', { height: 1760 });

            await press('Add a photo');
            await press('Take a photo');
            await capture('dog-photo-camera-blocked');
            await choosePhoto(driver);
            await press('Zoom in');
            await capture('dog-photo-frame');
            await press('Use photo');

            await press('Share as image');
            await capture('dog-profile-share-image');
            await press('Close');

            await press('Export PDF');
            await capture('report');
            await captureReportPage(driver);

            await goBack();
            await goBack();
            await openDogList(driver);
            await capture('dog-list');
        },
    },
    {
        name: 'editors',
        async run(driver) {
            const { seed, navigate, goBack, press, fill, capture } = driver;
            await navigate('WeightList', { dogId: seed.dogs.juno.id });
            await capture('weight-list');
            await press('Add weight');
            await fill('Weight', '20,5,1');
            await press('Save weight');
            await capture('weight-editor-error');
            await goBack();
            await press('Discard');

            await navigate('DogEditor', { dogId: seed.dogs.juno.id });
            await capture('dog-editor', { height: 1760 });
            await press('Delete dog');
            await capture('dog-delete');
            await press('Delete');

            await navigate('DogProfile', { dogId: seed.dogs.juno.id });
            await driver.advanceClock(TOAST_DURATION_SEC);
            await capture('dog-unavailable');
            await press('Back to dogs');
            for (const name of [...MORE_DOG_NAMES, LONG_NAME]) {
                await saveDog(driver, crypto.randomUUID(), { name });
            }
            await driver.setOnline(false);
            await fill('Search dogs', 'br');
            await capture('dog-list-search-offline');
        },
    },
    {
        name: 'first-dog',
        account: 'empty',
        async run(driver) {
            const { press, fill, capture, goBack, findByText } = driver;
            await openDogList(driver);
            await capture('dog-list-empty');
            await press('Add a dog');
            await press('Save dog');
            await capture('dog-editor-new-error');
            await fill('Name', 'Pip');
            await press('Save dog');
            await press('Pip, Owner');
            await capture('dog-profile-empty');

            await press('Export PDF');
            await press('Custom');
            await capture('report-empty-custom');
            await goBack();

            await press('Add weight');
            await fill('Weight', '11,4');
            await press('Save weight');
            await findByText('A second weight').waitFor();
            await capture('dog-profile-one-weight');
        },
    },
    {
        name: 'viewer',
        account: 'vet',
        async run({ seed, navigate, evaluate, capture }) {
            await navigate('DogProfile', { dogId: seed.dogs.juno.id });
            await capture('dog-profile-viewer');

            await evaluate(({ services }) => {
                services.store.loadSessions = () => Promise.reject(new Error('The storage read failed'));
            });
            await navigate('DogReport', { dogId: seed.dogs.juno.id });
            await capture('report-error');
        },
    },
    {
        name: 'large-text',
        width: 320,
        height: 640,
        textScale: 2,
        async run(driver) {
            const { seed, navigate, capture } = driver;
            const dogId = seed.dogs.juno.id;
            await saveDog(driver, dogId, { name: LONG_NAME });
            await openDogList(driver);
            await capture('dog-list-large-text', { height: 1000 });
            await navigate('DogProfile', { dogId });
            await capture('dog-profile-large-text', { height: 1900 });
            await navigate('DogReport', { dogId });
            await capture('report-large-text', { height: 1200 });
            await navigate('DogEditor', { dogId });
            await capture('dog-editor-large-text', { height: 1000 });
            await driver.press('Add a photo');
            await choosePhoto(driver);
            await capture('dog-photo-frame-large-text');
            await driver.press('Cancel');
            await navigate('WeightList', { dogId });
            await capture('weight-list-large-text');
        },
    },
];
