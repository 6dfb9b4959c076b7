import IconTile from '../ui/IconTile.jsx';

const ICONS_BY_GAIT = { rest: 'pause', walk: 'paw', trot: 'speedometer', run: 'flash' };

export default function StepIcon({ gait }) {
    return <IconTile icon={ICONS_BY_GAIT[gait]} tone={gait} />;
}
