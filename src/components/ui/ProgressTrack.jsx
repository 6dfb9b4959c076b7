import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';

/** A bar filled to `fraction`. It repeats a figure shown beside it, so screen readers skip it. */
export default function ProgressTrack({ fraction, tone }) {
    const { colors, tones } = useTheme();
    const width = `${Math.min(1, Math.max(0, fraction)) * 100}%`;
    return (
        <View aria-hidden style={[styles.track, { backgroundColor: colors.track }]}>
            <View style={[styles.fill, { width, backgroundColor: tones[tone].color }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: RADIUS.pill },
});
