import { useServices } from '../../context/ServicesContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useObservable } from '../../hooks/useObservable.js';
import AppText from '../ui/AppText.jsx';
import Card from '../ui/Card.jsx';
import SegmentedControl from '../ui/SegmentedControl.jsx';

const THEME_OPTIONS = [
    { value: 'system', label: 'System' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
];

export default function ThemeCard() {
    const { devicePreferences } = useServices();
    const { theme } = useObservable(devicePreferences);
    const [saveTheme] = useAction((value) => devicePreferences.update({ theme: value }));

    return (
        <Card>
            <AppText variant="bodyStrong">Theme</AppText>
            <SegmentedControl label="Theme" options={THEME_OPTIONS} value={theme} onChange={saveTheme} />
        </Card>
    );
}
