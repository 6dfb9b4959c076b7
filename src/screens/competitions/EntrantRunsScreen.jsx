import { useState } from 'react';
import { StyleSheet } from 'react-native';

import EntrantAvatar from '../../components/competitions/EntrantAvatar.jsx';
import EventBoundary from '../../components/competitions/EventBoundary.jsx';
import RankBadges from '../../components/competitions/RankBadges.jsx';
import RunCard from '../../components/competitions/RunCard.jsx';
import VoidRunDialog from '../../components/competitions/VoidRunDialog.jsx';
import AppText from '../../components/ui/AppText.jsx';
import Badge from '../../components/ui/Badge.jsx';
import BrandMark from '../../components/ui/BrandMark.jsx';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { describeEntrant, describeMissingResult } from '../../domain/competition/competitionText.js';
import { createResultFormat } from '../../domain/competition/createResultFormat.js';
import { getStanding } from '../../domain/competition/ranking.js';
import { useAction } from '../../hooks/useAction.js';

function EntrantRuns({ event, standing }) {
    const { competitions } = useServices();
    const formatter = useFormatter();
    const { showToast } = useToast();
    const [runToVoid, setRunToVoid] = useState(null);
    const { competition, isEditable } = event;
    const { entrant, runs, bestRun } = standing;
    const resultFormat = createResultFormat(formatter, event, runs);

    const [restoreRun] = useAction((run) => competitions.setVoidReason(competition.id, run.id, null));
    const [queueRerun] = useAction(async () => {
        await competitions.enqueueEntrant(competition.id, entrant.id, 'back');
        showToast({ message: `${entrant.displayName} joins the end of the queue.`, tone: 'success' });
    });
    const canRerun = isEditable && !event.queue.includes(entrant);

    return (
        <Screen
            title={entrant.displayName}
            subtitle={competition.name}
            headerRight={<BrandMark />}
            footer={canRerun && <Button label="Queue a re-run" icon="refresh" onPress={queueRerun} />}
        >
            <Card isFeature style={styles.summary}>
                <EntrantAvatar entrant={entrant} size={64} />
                {bestRun ? (
                    <RankBadges standing={standing} />
                ) : (
                    <Badge label={describeMissingResult(standing)} tone="neutral" isLarge />
                )}
                <AppText variant="secondary" align="center">
                    {[`Entry ${entrant.entryNumber}`, describeEntrant(entrant, runs.length)]
                        .filter(Boolean)
                        .join(' · ')}
                </AppText>
            </Card>
            {runs.map((run, index) => (
                <RunCard
                    key={run.id}
                    run={run}
                    runNumber={index + 1}
                    competition={competition}
                    isBest={run === bestRun}
                    resultFormat={resultFormat}
                    onVoid={isEditable && (() => setRunToVoid(run))}
                    onRestore={isEditable && (() => restoreRun(run))}
                />
            ))}
            {runToVoid && <VoidRunDialog run={runToVoid} entrant={entrant} onClose={() => setRunToVoid(null)} />}
        </Screen>
    );
}

export default function EntrantRunsScreen({ route }) {
    const { competitionId, entrantId } = route.params;

    function renderEvent(event) {
        const standing = getStanding(event, entrantId);
        if (standing) {
            return <EntrantRuns event={event} standing={standing} />;
        }
        return (
            <Screen title="Runs" subtitle={event.competition.name}>
                <EmptyState
                    icon="paw-outline"
                    tone="neutral"
                    title="No longer entered"
                    message="The organizer has taken this dog off the list."
                />
            </Screen>
        );
    }

    return (
        <EventBoundary competitionId={competitionId} title="Runs">
            {renderEvent}
        </EventBoundary>
    );
}

const styles = StyleSheet.create({
    summary: { alignItems: 'center' },
});
