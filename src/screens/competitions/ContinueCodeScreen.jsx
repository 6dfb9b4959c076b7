import TakeoverFacts from '../../components/competitions/TakeoverFacts.jsx';
import CodeField from '../../components/sharing/CodeField.jsx';
import ConnectionBanner from '../../components/sharing/ConnectionBanner.jsx';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useCodeForm } from '../../hooks/useCodeForm.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useTakeoverConfirmation } from '../../hooks/useTakeoverConfirmation.js';

export default function ContinueCodeScreen({ navigation }) {
    const { competitions } = useServices();
    const isOnline = useIsOnline();
    const confirmTakeover = useTakeoverConfirmation();

    const { control, submit, isSubmitting } = useCodeForm(async (code) => {
        if (await confirmTakeover()) {
            navigation.replace('Competition', { competitionId: await competitions.takeLockByCode(code) });
        }
    });

    return (
        <Screen
            title="Continue a competition"
            footer={
                <Button label="Continue on this phone" isBusy={isSubmitting} isDisabled={!isOnline} onPress={submit} />
            }
        >
            <ConnectionBanner action="Taking over" />
            <Card isFeature>
                <CodeField
                    control={control}
                    name="code"
                    label="Continue code"
                    hint="The phone that runs the event shows it under Continue on another phone."
                    autoFocus
                    onSubmitEditing={submit}
                />
            </Card>
            <TakeoverFacts />
        </Screen>
    );
}
