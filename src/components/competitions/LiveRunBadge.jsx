import { formatOrdinal } from '../../domain/competition/competitionText.js';
import { getProjectedRank } from '../../domain/competition/projectedRank.js';
import { PODIUM_SIZE } from '../../domain/competition/ranking.js';
import Badge from '../ui/Badge.jsx';

const BADGE_BY_STATUS = {
    settling: { label: 'Waiting for the belt to stop', icon: 'hand-left', tone: 'warning' },
    waiting: { label: 'Ready. Waiting for first step', icon: 'paw', tone: 'success' },
    closing: { label: 'Time is up. Reading the sensor…', icon: 'hourglass', tone: 'warning' },
    saving: { label: 'Saving the result…', icon: 'checkmark', tone: 'success' },
};
const CONNECTING_BADGE = { label: 'Connecting to the sensor…', icon: 'bluetooth', tone: 'neutral' };
const CHECKING_BADGE = { label: 'Checking that the belt is still…', icon: 'hand-left', tone: 'warning' };
const SENSOR_LOST_BADGE = { label: 'Sensor lost', icon: 'warning', tone: 'danger' };
const RUNNING_BADGE = { label: 'Running', icon: 'ellipse', tone: 'success' };

function getBadge(run, { competition: { metric, runSec }, ranking }) {
    if (run.startedAt === null && run.connectionStatus !== 'connected') {
        return CONNECTING_BADGE;
    }
    if (run.status === 'waiting' && !run.isArmed) {
        return CHECKING_BADGE;
    }
    if (run.status !== 'recording') {
        return BADGE_BY_STATUS[run.status] ?? BADGE_BY_STATUS.saving;
    }
    if (run.isSensorLost) {
        return SENSOR_LOST_BADGE;
    }
    const rank = getProjectedRank({ ...run, entrantId: run.context.entrantId, ranked: ranking.ranked, metric, runSec });
    if (rank === null) {
        return RUNNING_BADGE;
    }
    return {
        label: `${metric === 'topSpeed' ? 'Now in' : 'On pace for'} ${formatOrdinal(rank)} place`,
        icon: 'trending-up',
        tone: rank <= PODIUM_SIZE ? 'success' : 'primary',
    };
}

/** Shows the status of a live run, or its projected rank. */
export default function LiveRunBadge({ run, event }) {
    return <Badge {...getBadge(run, event)} />;
}
