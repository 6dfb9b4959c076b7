import Badge from '../ui/Badge.jsx';

// 'uploading' reads like 'local', so the badge does not flicker while a weak connection is retried.
const BADGES_BY_SYNC_STATE = {
    local: { label: 'Not synced', tone: 'warning' },
    uploading: { label: 'Not synced', tone: 'warning' },
    failed: { label: 'Upload failed', tone: 'danger' },
};

/** Returns the badge's text, for the label of the row that holds it. It is null for a synced session. */
export function getSyncLabel(session) {
    return BADGES_BY_SYNC_STATE[session.syncState]?.label ?? null;
}

export default function SyncBadge({ session }) {
    const badge = BADGES_BY_SYNC_STATE[session.syncState];
    return badge ? <Badge {...badge} /> : null;
}
