import { useDialog } from '../../context/DialogContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { formatClock } from '../../utils/formatDuration.js';
import RecordingNotices from '../live/RecordingNotices.jsx';
import Button from '../ui/Button.jsx';
import LiveRunBadge from './LiveRunBadge.jsx';
import LiveRunFigures from './LiveRunFigures.jsx';
import RunDial from './RunDial.jsx';
import RunFrame from './RunFrame.jsx';
import UpNextCard from './UpNextCard.jsx';

// The handler watches the dial from the treadmill, so it also says when the dog may start.
function getDialProps(run) {
    const { durationLimitSec, elapsedSec, isArmed, connectionStatus } = run;
    if (run.startedAt !== null) {
        const remainingSec = Math.max(0, Math.ceil(durationLimitSec - elapsedSec));
        return {
            value: formatClock(remainingSec),
            caption: 'left',
            progress: elapsedSec / durationLimitSec,
            tone: 'warning',
        };
    }
    return isArmed && connectionStatus === 'connected'
        ? { value: 'Go', caption: `${formatClock(durationLimitSec)} to run`, progress: 1, tone: 'success' }
        : { value: 'Wait', caption: 'hold the dog', progress: 1, tone: 'danger' };
}

/** A run from the Start tap until its result is saved. `run` is the recording's snapshot. */
export default function LiveRun({ event, run }) {
    const { recording } = useServices();
    const { confirm } = useDialog();
    const { competition, queue, runs } = event;

    const [cancelRun] = useAction(async () => {
        // It asks before the first step too: this button replaces Start, so the second tap of a double tap presses it.
        const isConfirmed = await confirm({
            icon: 'close-circle-outline',
            tone: 'danger',
            title: 'Cancel this run?',
            message: `Nothing is saved, and ${run.name} stays in the queue.`,
            confirmLabel: 'Cancel run',
            cancelLabel: 'Keep going',
        });
        if (isConfirmed) {
            await recording.discard(run.id);
        }
    });

    return (
        <RunFrame
            event={event}
            runNumber={runs.filter(({ id }) => id !== run.id).length + 1}
            footer={<Button label="Cancel this run" icon="close" variant="secondary" onPress={cancelRun} />}
        >
            {/* The key restarts the ring at the first step, so that it does not unwind from full. */}
            <RunDial key={run.startedAt} name={run.name} {...getDialProps(run)}>
                <LiveRunFigures run={run} metric={competition.metric} />
                <LiveRunBadge run={run} event={event} />
            </RunDial>
            <RecordingNotices recording={run} />
            <UpNextCard competitionId={competition.id} queue={queue.filter(({ id }) => id !== run.context.entrantId)} />
        </RunFrame>
    );
}
