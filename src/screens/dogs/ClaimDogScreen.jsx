import CodeField from '../../components/sharing/CodeField.jsx';
import ConnectionBanner from '../../components/sharing/ConnectionBanner.jsx';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import RowCard from '../../components/ui/RowCard.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useCodeForm } from '../../hooks/useCodeForm.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { waitForOwnedDog } from '../../services/sharing/waitForOwnedDog.js';

export default function ClaimDogScreen({ navigation }) {
    const { clock } = useAdapters();
    const { sharing, store } = useServices();
    const { showToast } = useToast();
    const isOnline = useIsOnline();

    const { control, submit, isSubmitting } = useCodeForm(async (code) => {
        const dogId = await sharing.claimDog(code);
        const dog = await waitForOwnedDog({ store, clock }, dogId);
        if (dog) {
            showToast({ message: `You’re now ${dog.name}’s owner.`, tone: 'success' });
            navigation.replace('DogProfile', { dogId });
        } else {
            showToast({ message: 'The dog is yours, and will appear after the next sync.', tone: 'success' });
            navigation.goBack();
        }
    });

    return (
        <Screen
            title="Claim a dog"
            footer={<Button label="Claim dog" isBusy={isSubmitting} isDisabled={!isOnline} onPress={submit} />}
        >
            <ConnectionBanner action="Claiming a dog" />
            <Card isFeature>
                <CodeField
                    control={control}
                    name="code"
                    label="Handover code"
                    hint="Six letters and digits, from whoever set up the profile."
                    autoFocus
                    onSubmitEditing={submit}
                />
            </Card>
            <RowCard>
                <ListRow
                    icon="paw"
                    tone="success"
                    title="You become the owner"
                    subtitle="With all sessions, weights and goals."
                />
                <ListRow
                    icon="people"
                    tone="warning"
                    title="They stay on as co-owner"
                    subtitle="You can change that under Sharing."
                />
            </RowCard>
        </Screen>
    );
}
