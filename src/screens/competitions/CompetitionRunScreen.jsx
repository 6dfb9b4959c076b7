import { useSyncExternalStore } from 'react';

import BetweenRuns from '../../components/competitions/BetweenRuns.jsx';
import EventBoundary from '../../components/competitions/EventBoundary.jsx';
import LiveRun from '../../components/competitions/LiveRun.jsx';
import UnsavedRun from '../../components/competitions/UnsavedRun.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { needsDecision } from '../../domain/competition/runs.js';
import { useEventTreadmill } from '../../hooks/useEventTreadmill.js';
import { useRecording } from '../../hooks/useRecording.js';
import { useScreenAwake } from '../../hooks/useScreenAwake.js';
import { useSensorLink } from '../../hooks/useSensorLink.js';

function CompetitionRun({ event }) {
    const { competitions, recording } = useServices();
    const { competition } = event;
    const run = useRecording(
        useSyncExternalStore(recording.subscribe, () => competitions.findRecordingId(competition.id)),
    );
    const { sensorId } = useEventTreadmill(competition);
    useScreenAwake();
    // Start then needs no reconnect. A read-only phone lets go, because a sensor may accept only one phone.
    useSensorLink(event.isEditable ? sensorId : null);

    if (!run) {
        return <BetweenRuns event={event} />;
    }
    return needsDecision(run) ? <UnsavedRun event={event} run={run} /> : <LiveRun event={event} run={run} />;
}

export default function CompetitionRunScreen({ route }) {
    return (
        <EventBoundary competitionId={route.params.competitionId} title="Competition">
            {(event) => <CompetitionRun event={event} />}
        </EventBoundary>
    );
}
