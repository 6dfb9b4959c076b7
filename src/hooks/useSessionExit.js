import { useNavigation } from '@react-navigation/native';
import { useAdapters } from '../context/AdaptersContext.jsx';
import { useDialog } from '../context/DialogContext.jsx';
import { useFormatter } from '../context/FormatterContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { formatClock } from '../utils/formatDuration.js';

const LIVE_ROUTE_NAMES = ['LiveSession', 'LiveOverview'];

/** Returns the actions that end a live session. Each closes the live screens when it ends the last one. */
export function useSessionExit() {
    const navigation = useNavigation();
    const { haptics } = useAdapters();
    const { recording } = useServices();
    const { confirm } = useDialog();
    const { distance } = useFormatter();

    function closeLiveScreens(nextRoutes) {
        const hasOtherSessions = recording.getSnapshot().sessionIds.length > 0;
        const keptRoutes = navigation
            .getState()
            .routes.filter((route) => hasOtherSessions || !LIVE_ROUTE_NAMES.includes(route.name));
        const routes = [...keptRoutes, ...nextRoutes];
        navigation.reset({ index: routes.length - 1, routes });
    }

    function openSummary({ id, dogId, startedAt }) {
        closeLiveScreens([
            { name: 'SessionSummary', params: { dogId, sessionId: id, startedAt, isJustFinished: true } },
        ]);
    }

    async function finishSession(recordingId, options) {
        const session = await recording.finish(recordingId, options);
        haptics.play('success');
        openSummary(session);
    }

    async function discardSession(recordingId) {
        await recording.discard(recordingId);
        closeLiveScreens([]);
    }

    async function confirmDiscard({ id, name, elapsedSec, distanceM }) {
        const isConfirmed =
            elapsedSec === 0 ||
            (await confirm({
                icon: 'trash-outline',
                tone: 'danger',
                title: 'Discard this session?',
                message: `${name}’s ${formatClock(elapsedSec)} and ${distance.formatWithUnit(distanceM)} will be deleted. This can’t be undone.`,
                confirmLabel: 'Discard',
            }));
        if (isConfirmed) {
            await discardSession(id);
        }
    }

    /** Opens a session that was saved at the time limit, and removes its card. */
    async function openSavedSession({ id, dog, startedAt }) {
        await recording.discard(id);
        openSummary({ id, dogId: dog.id, startedAt });
    }

    return { finishSession, discardSession, confirmDiscard, openSavedSession };
}
