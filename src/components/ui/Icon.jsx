import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../context/ThemeContext.jsx';

/** A decorative Ionicon. `color` names a theme colour, and `tone` a theme tone. */
export default function Icon({ name, size = 20, color = 'text', tone }) {
    const { colors, tones } = useTheme();

    return <Ionicons name={name} size={size} color={tone ? tones[tone].text : colors[color]} aria-hidden />;
}
