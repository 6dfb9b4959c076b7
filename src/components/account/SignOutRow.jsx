import { useDialog } from '../../context/DialogContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { formatCount } from '../../utils/formatCount.js';
import ListRow from '../ui/ListRow.jsx';

function describeSignOut({ hasLiveRecording, unsentCount }) {
    if (hasLiveRecording) {
        return {
            tone: 'warning',
            title: 'Sign out while recording?',
            message: 'Recording ends now. What’s been measured stays on this phone and uploads when you sign in again.',
        };
    }
    if (unsentCount > 0) {
        return {
            tone: 'warning',
            title: `${formatCount(unsentCount, 'change')} not uploaded`,
            message: 'Your data stays on this phone, and uploads the next time you sign in here.',
        };
    }
    return { title: 'Sign out?', message: 'Your data is safe in your account, and will be removed from this phone.' };
}

export default function SignOutRow() {
    const { account, recording, store } = useServices();
    const { confirm } = useDialog();

    const [signOut] = useAction(async () => {
        const description = describeSignOut({
            hasLiveRecording: recording.hasLiveRecording(),
            unsentCount: store.getUnsentCount(),
        });
        if (await confirm({ icon: 'log-out-outline', confirmLabel: 'Sign out', ...description })) {
            await account.signOut();
        }
    });

    return <ListRow icon="log-out" tone="neutral" title="Sign out" trailing={null} onPress={signOut} />;
}
