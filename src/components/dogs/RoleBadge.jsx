import Badge from '../ui/Badge.jsx';

const BADGE_BY_ROLE = {
    owner: { label: 'Owner', tone: 'primary' },
    coowner: { label: 'Co-owner', tone: 'primary' },
    trainer: { label: 'Trainer', tone: 'warning' },
    viewer: { label: 'Viewer', tone: 'neutral' },
};

export function getRoleLabel(role) {
    return BADGE_BY_ROLE[role].label;
}

export default function RoleBadge({ role, style }) {
    return <Badge {...BADGE_BY_ROLE[role]} style={style} />;
}
