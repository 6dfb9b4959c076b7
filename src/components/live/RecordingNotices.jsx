import BluetoothBanner from '../treadmills/BluetoothBanner.jsx';
import Banner from '../ui/Banner.jsx';
import BackgroundBanner from './BackgroundBanner.jsx';
import { listNotices } from './describeRecording.js';

/** The banners of one recording. They take the gap of their parent. */
export default function RecordingNotices({ recording }) {
    return (
        <>
            <BluetoothBanner />
            {listNotices(recording).map((notice) => (
                <Banner key={notice.icon} {...notice} />
            ))}
            <BackgroundBanner />
        </>
    );
}
