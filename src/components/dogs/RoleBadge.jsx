import { ROLE_LABELS } from '../../../functions/shared/roles.js';
import Badge from '../ui/Badge.jsx';

const TONE_BY_ROLE = { owner: 'primary', coowner: 'primary', trainer: 'warning', viewer: 'neutral' };

export default function RoleBadge({ role }) {
    return <Badge label={ROLE_LABELS[role]} tone={TONE_BY_ROLE[role]} />;
}
