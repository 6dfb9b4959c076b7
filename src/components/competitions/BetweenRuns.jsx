import { findLatestRun } from '../../domain/competition/runs.js';
import { useCompetitionFinish } from '../../hooks/useCompetitionFinish.js';
import { formatClock } from '../../utils/formatDuration.js';
import AppText from '../ui/AppText.jsx';
import Button from '../ui/Button.jsx';
import EmptyState from '../ui/EmptyState.jsx';
import EventSensorStatus from './EventSensorStatus.jsx';
import QueueActions from './QueueActions.jsx';
import RunDial from './RunDial.jsx';
import RunFrame from './RunFrame.jsx';
import RunResult from './RunResult.jsx';
import StartRunButton from './StartRunButton.jsx';
import UpNextCard from './UpNextCard.jsx';

/** The last result, or the first dog, with the one button that starts the next run. */
export default function BetweenRuns({ event }) {
    const { competition, runs, queue, isEditable } = event;
    const [finishCompetition, isFinishing] = useCompetitionFinish(event);
    const [nextEntrant] = queue;
    const latestRun = findLatestRun(runs);

    const mainButton = nextEntrant ? (
        <StartRunButton event={event} entrant={nextEntrant} />
    ) : (
        latestRun && <Button label="Finish competition" icon="flag" isBusy={isFinishing} onPress={finishCompetition} />
    );

    return (
        <RunFrame event={event} runNumber={runs.length || Math.min(1, queue.length)} footer={isEditable && mainButton}>
            {latestRun && <RunResult key={latestRun.id} event={event} run={latestRun} />}
            {!latestRun && nextEntrant && (
                <RunDial
                    name={nextEntrant.displayName}
                    value={formatClock(competition.runSec)}
                    caption="to run"
                    progress={0}
                >
                    <AppText variant="secondary" align="center">
                        The clock starts at the dog’s first step.
                    </AppText>
                </RunDial>
            )}
            {latestRun || nextEntrant ? (
                <UpNextCard competitionId={competition.id} queue={queue} />
            ) : (
                <EmptyState icon="list-outline" title="Nobody is in the queue" message="Add a dog to start the runs." />
            )}
            {isEditable && <QueueActions event={event} />}
            {isEditable && <EventSensorStatus competition={competition} />}
        </RunFrame>
    );
}
