import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import Button from '../ui/Button.jsx';
import EmptyState from '../ui/EmptyState.jsx';
import RunFrame from './RunFrame.jsx';
import StartRunButton from './StartRunButton.jsx';

function describeProblem(run, { shortDistance }) {
    if (run.hasSaveError) {
        return {
            icon: 'alert-circle-outline',
            tone: 'danger',
            title: `${run.name}’s run isn’t saved yet`,
            message: 'The phone couldn’t store the result. It is still here: free up some space and try again.',
        };
    }
    if (run.status === 'sensorLost') {
        return {
            icon: 'warning-outline',
            title: `${run.name}’s run is incomplete`,
            message: `The sensor was lost after ${shortDistance.formatWithUnit(run.distanceM, 1)}, and didn’t come back in time.`,
        };
    }
    return {
        icon: 'flash-off-outline',
        title: `${run.name}’s run was interrupted`,
        message: 'The app was closed before the time was up, so this run is not ranked.',
    };
}

/** A run that ended without a saved result, and what the organizer can do about it. */
export default function UnsavedRun({ event, run }) {
    const { recording } = useServices();
    const formatter = useFormatter();
    const [saveRun, isSaving] = useAction(() => recording.finish(run.id));
    const [discardRun] = useAction(() => recording.discard(run.id));
    const entrant = event.entrants.find(({ id }) => id === run.context.entrantId);

    const footer = run.hasSaveError ? (
        <Button label="Try again" icon="refresh" isBusy={isSaving} onPress={saveRun} />
    ) : (
        <>
            {run.status === 'sensorLost' && event.isEditable ? (
                <Button label="Keep the measured part" variant="secondary" isBusy={isSaving} onPress={saveRun} />
            ) : (
                <Button label="Back to the queue" variant="secondary" onPress={discardRun} />
            )}
            {event.isEditable && entrant && <StartRunButton event={event} entrant={entrant} verb="Re-run" />}
        </>
    );

    return (
        <RunFrame event={event} runNumber={event.runs.length + 1} footer={footer}>
            <EmptyState tone="warning" {...describeProblem(run, formatter)} />
        </RunFrame>
    );
}
