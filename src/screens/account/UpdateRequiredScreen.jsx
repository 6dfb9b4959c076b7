import AppText from '../../components/ui/AppText.jsx';
import Banner from '../../components/ui/Banner.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useObservable } from '../../hooks/useObservable.js';

export default function UpdateRequiredScreen() {
    const { appInfo, links } = useAdapters();
    const { recording } = useServices();
    const [openStore] = useAction(() => links.openUrl(appInfo.storeUrl));
    useObservable(recording);

    return (
        <Screen title="Update required" hasBackdrop>
            {recording.hasLiveRecording() && (
                <Banner
                    icon="radio-button-on"
                    message="Finish your live sessions first: installing the update closes Trotwell."
                />
            )}
            <EmptyState
                icon="arrow-up-circle-outline"
                title="Time for a newer Trotwell"
                message="This version can’t start new sessions. Everything you’ve recorded is kept."
                actionLabel={appInfo.platform === 'ios' ? 'Open the App Store' : 'Open Google Play'}
                onAction={openStore}
            >
                <AppText variant="caption" align="center">
                    You have version {appInfo.version}
                </AppText>
            </EmptyState>
        </Screen>
    );
}
