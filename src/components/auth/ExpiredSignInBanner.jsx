import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useDialog } from '../../context/DialogContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { eraseAccountData } from '../../services/store/eraseAccountData.js';
import Banner from '../ui/Banner.jsx';

/** A changed password and a deleted account look the same to the phone, so the user decides what happens to the data. */
export default function ExpiredSignInBanner({ user }) {
    const { storage } = useAdapters();
    const { activeAccount } = useServices();
    const { confirm } = useDialog();

    const [removeAccount] = useAction(async () => {
        const isConfirmed = await confirm({
            icon: 'trash-outline',
            tone: 'danger',
            title: 'Remove from this phone?',
            message: `Anything of ${user.email} that hasn’t uploaded yet will be lost.`,
            confirmLabel: 'Remove',
        });
        if (isConfirmed) {
            await activeAccount.closeAndSignOut(user.id, () => eraseAccountData({ storage, userId: user.id }));
        }
    });

    return (
        <Banner
            icon="time"
            title="Your sign-in has expired"
            message="Everything is still on this phone, and uploads once you sign in."
            actionLabel="Remove from this phone"
            onAction={removeAccount}
        />
    );
}
