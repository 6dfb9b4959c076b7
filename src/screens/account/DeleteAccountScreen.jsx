import SubmitButton from '../../components/auth/SubmitButton.jsx';
import DataExportRow from '../../components/account/DataExportRow.jsx';
import PasswordField from '../../components/form/PasswordField.jsx';
import Banner from '../../components/ui/Banner.jsx';
import Card from '../../components/ui/Card.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import RowCard from '../../components/ui/RowCard.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useDialog } from '../../context/DialogContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { reauthenticationSchema } from '../../domain/account/credentials.js';
import { useCredentialsForm } from '../../hooks/useCredentialsForm.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';

export default function DeleteAccountScreen() {
    const { account } = useServices();
    const { confirm } = useDialog();
    const { showToast } = useToast();
    const isOnline = useIsOnline();

    const form = useCredentialsForm({
        schema: reauthenticationSchema,
        defaultValues: { password: '' },
        messageByReason: { 'wrong-credentials': 'That password isn’t right.' },
        async onSubmit({ password }) {
            const isConfirmed = await confirm({
                icon: 'trash-outline',
                tone: 'danger',
                title: 'Delete your account?',
                message: 'Your dogs and their history go with it, for everyone. This can’t be undone.',
                confirmLabel: 'Delete',
            });
            if (isConfirmed) {
                await account.deleteAccount(password);
                showToast({ message: 'Your account has been deleted.' });
            }
        },
    });

    return (
        <Screen title="Delete account" subtitle="This can’t be undone">
            {!isOnline && (
                <Banner icon="cloud-offline" message="You’re offline. Deleting your account needs a connection." />
            )}
            <RowCard>
                <ListRow
                    icon="paw"
                    tone="danger"
                    title="Your records are erased"
                    subtitle="Your dogs, their sessions and weights, your treadmills, workouts and competitions."
                />
                <ListRow
                    icon="people"
                    tone="warning"
                    title="Shared dogs disappear"
                    subtitle="Everyone you share a dog with loses it too. Hand a dog over first to keep its history."
                />
                <ListRow
                    icon="albums"
                    tone="neutral"
                    title="Other people’s dogs stay"
                    subtitle="What you recorded for them is kept, without your name."
                />
            </RowCard>
            <RowCard>
                <DataExportRow />
            </RowCard>
            <Card>
                <PasswordField
                    control={form.control}
                    name="password"
                    label="Your password"
                    returnKeyType="go"
                    onSubmitEditing={form.submit}
                />
                <SubmitButton form={form} label="Delete my account" variant="danger" />
            </Card>
        </Screen>
    );
}
