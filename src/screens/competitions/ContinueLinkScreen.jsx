import TakeoverFacts from '../../components/competitions/TakeoverFacts.jsx';
import ConnectionBanner from '../../components/sharing/ConnectionBanner.jsx';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Screen from '../../components/ui/Screen.jsx';
import TextButton from '../../components/ui/TextButton.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useTakeoverConfirmation } from '../../hooks/useTakeoverConfirmation.js';
import { describeError } from '../../utils/describeError.js';

const MESSAGE_BY_REASON = {
    forbidden: 'This link is for the organizer’s account. Ask for a continue code instead.',
    'not-found': 'This competition isn’t on the server. Check that the other phone is online, or ask for a code.',
    invalid: 'This link is incomplete. Ask for it again, or for a continue code.',
};

/** Opened by the account link. The link alone changes nothing: the takeover needs a tap and a confirmation. */
export default function ContinueLinkScreen({ navigation, route }) {
    const { competitionId } = route.params;
    const { competitions } = useServices();
    const { record: competition } = useRecord('competition', competitionId);
    const isOnline = useIsOnline();
    const confirmTakeover = useTakeoverConfirmation();

    const [takeOver, isBusy] = useAction(
        async () => {
            if (await confirmTakeover()) {
                await competitions.takeLockById(competitionId);
                navigation.replace('Competition', { competitionId });
            }
        },
        (error) => describeError(error, MESSAGE_BY_REASON),
    );

    return (
        <Screen
            title="Continue a competition"
            footer={<Button label="Continue on this phone" isBusy={isBusy} isDisabled={!isOnline} onPress={takeOver} />}
        >
            <ConnectionBanner action="Taking over" />
            <EmptyState
                icon="swap-horizontal"
                title={competition?.name ?? 'Run the event from here'}
                message="This link works for the organizer’s account, and for anyone who has run the event before."
            >
                <TextButton
                    label="Enter a continue code"
                    icon="key-outline"
                    onPress={() => navigation.replace('ContinueCode')}
                />
            </EmptyState>
            <TakeoverFacts />
        </Screen>
    );
}
