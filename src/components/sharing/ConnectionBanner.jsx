import { useIsOnline } from '../../hooks/useIsOnline.js';
import Banner from '../ui/Banner.jsx';

/** Shown while offline. `action` completes the sentence "… needs a connection". */
export default function ConnectionBanner({ action }) {
    return useIsOnline() ? null : (
        <Banner icon="cloud-offline" message={`You’re offline. ${action} needs a connection.`} />
    );
}
