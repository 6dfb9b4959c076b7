import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';

/** The shares of a session's time at each gait and at rest. It is decorative: the Summary gives them in words. */
export default function GaitBar({ session, height = 5 }) {
    const { tones } = useTheme();
    const { activeSec, walkSec, trotSec, runSec } = session;
    const segments = [
        { tone: 'walk', durationSec: walkSec },
        { tone: 'trot', durationSec: trotSec },
        { tone: 'run', durationSec: runSec },
        { tone: 'rest', durationSec: activeSec - walkSec - trotSec - runSec },
    ].filter((segment) => segment.durationSec > 0);

    return (
        <View style={[styles.bar, { height }]} aria-hidden>
            {segments.map(({ tone, durationSec }) => (
                <View
                    key={tone}
                    style={[styles.segment, { flexGrow: durationSec, backgroundColor: tones[tone].color }]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 2, borderRadius: RADIUS.pill, overflow: 'hidden' },
    segment: { flexBasis: 2 },
});
