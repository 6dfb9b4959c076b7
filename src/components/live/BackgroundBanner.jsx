import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../context/ServicesContext.jsx';
import { useObservable } from '../../hooks/useObservable.js';
import Banner from '../ui/Banner.jsx';

const CAUSE_BY_ISSUE = {
    'permission-missing': 'Without location permission, Android may stop the recording when you leave the app.',
    'location-off': 'With location switched off, Android may stop the recording when you leave the app.',
    failed: 'Background recording didn’t start, so it may stop when you leave the app.',
};

/** Says why recording is safe only in the foreground, while that is so. */
export default function BackgroundBanner() {
    const navigation = useNavigation();
    const { recording } = useServices();
    const { backgroundIssue } = useObservable(recording);

    if (!backgroundIssue) {
        return null;
    }
    const isPermissionMissing = backgroundIssue === 'permission-missing';
    return (
        <Banner
            icon="phone-portrait-outline"
            title="Keep Trotwell open"
            message={`${CAUSE_BY_ISSUE[backgroundIssue]} The screen stays on.`}
            actionLabel={isPermissionMissing ? 'Allow background recording' : 'Try again'}
            onAction={
                isPermissionMissing ? () => navigation.navigate('BackgroundPermission') : recording.retryKeepAlive
            }
        />
    );
}
