import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import EventBoundary from '../../components/competitions/EventBoundary.jsx';
import CodeCard from '../../components/sharing/CodeCard.jsx';
import ConnectionBanner from '../../components/sharing/ConnectionBanner.jsx';
import Banner from '../../components/ui/Banner.jsx';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import RowCard from '../../components/ui/RowCard.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { describeError } from '../../utils/describeError.js';
import { formatCount } from '../../utils/formatCount.js';

const TITLE = 'Continue on another phone';
const MESSAGE_BY_REASON = {
    'upload-failed': 'This competition couldn’t be uploaded. See Sync under Account.',
    'uploads-paused': 'The server isn’t taking uploads right now. Please try again later.',
};

function HandoffOffer({ event: { competition, runs } }) {
    const { competitions } = useServices();
    const { files, links } = useAdapters();
    const isOnline = useIsOnline();
    const [continueCode, setContinueCode] = useState(null);
    const unsentRunCount = runs.filter((run) => run.syncState !== 'synced').length;

    const [createCode, isBusy] = useAction(
        async () => setContinueCode(await competitions.createContinueCode(competition.id)),
        (error) => describeError(error, MESSAGE_BY_REASON),
    );
    const [shareLink] = useAction(() => files.shareMessage(links.createUrl(`competitions/${competition.id}/continue`)));

    return (
        <Screen
            title={TITLE}
            subtitle={competition.name}
            footer={
                !continueCode && (
                    <Button
                        label="Get a continue code"
                        icon="key-outline"
                        isBusy={isBusy}
                        isDisabled={!isOnline}
                        onPress={createCode}
                    />
                )
            }
        >
            <ConnectionBanner action="Moving to another phone" />
            {unsentRunCount > 0 && (
                <Banner
                    icon="cloud-upload"
                    title={`${formatCount(unsentRunCount, 'run')} not uploaded yet`}
                    message="Runs count on the other phone once this one has uploaded them."
                />
            )}
            {continueCode ? (
                <CodeCard
                    title="Continue code"
                    {...continueCode}
                    instructions={`To continue ${competition.name}, open Trotwell, go to Competitions, tap Enter a continue code and enter:`}
                />
            ) : (
                <EmptyState
                    icon="swap-horizontal"
                    title="Hand the event to another phone"
                    message="One phone runs it at a time. This one then follows the results, and can take over again."
                />
            )}
            <RowCard>
                <ListRow
                    icon="key"
                    title="A co-organizer enters the code"
                    subtitle="Under Competitions, with their own account."
                />
                <ListRow
                    icon="link"
                    tone="success"
                    title="Send a link to your own phone"
                    subtitle="It needs no code when you’re signed in there."
                    onPress={shareLink}
                />
            </RowCard>
        </Screen>
    );
}

function HandoffDone({ event: { competition } }) {
    const navigation = useNavigation();

    return (
        <Screen title={TITLE} subtitle={competition.name}>
            <EmptyState
                icon="checkmark"
                tone="success"
                title="The other phone has taken over"
                message="This phone is now read-only, and follows the results live."
                actionLabel="Done"
                onAction={() => navigation.goBack()}
            />
        </Screen>
    );
}

export default function CompetitionHandoffScreen({ route }) {
    return (
        <EventBoundary competitionId={route.params.competitionId} title={TITLE}>
            {(event) => (event.isHolder ? <HandoffOffer event={event} /> : <HandoffDone event={event} />)}
        </EventBoundary>
    );
}
