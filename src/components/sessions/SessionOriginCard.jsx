import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { formatDiameter } from '../../domain/calibration/rollerSize.js';
import { useRecord } from '../../hooks/useRecord.js';
import SyncBadge from '../sync/SyncBadge.jsx';
import ListRow from '../ui/ListRow.jsx';
import RowCard from '../ui/RowCard.jsx';

/** Who recorded the session, on what, and whether it has uploaded. */
export default function SessionOriginCard({ session }) {
    const { userId } = useServices();
    const formatter = useFormatter();
    const { record: treadmill } = useRecord('treadmill', session.treadmillId);
    const recorderName = session.recordedBy === userId ? 'you' : (session.recordedByEmail ?? 'a former member');
    const rollerText = `${formatDiameter(session.rollerDiameterMm, formatter)} roller`;

    return (
        <RowCard>
            <ListRow
                icon="person"
                tone="neutral"
                title={`Recorded by ${recorderName}`}
                subtitle={treadmill ? `${treadmill.nickname} · ${rollerText}` : rollerText}
                trailing={<SyncBadge session={session} />}
            />
        </RowCard>
    );
}
