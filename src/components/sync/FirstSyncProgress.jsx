import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';

export default function FirstSyncProgress({ firstSync: { dogCount, completedDogCount } }) {
    const styles = useThemedStyles(createStyles);
    // The account's own records, which are in by now, count as the first step.
    const percent = Math.round((100 * (completedDogCount + 1)) / (dogCount + 1));

    return (
        <View
            accessible
            role="progressbar"
            aria-label="First sync"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
    );
}

const createStyles = ({ tones }) =>
    StyleSheet.create({
        track: {
            alignSelf: 'stretch',
            height: 6,
            marginTop: SPACING.sm,
            borderRadius: RADIUS.pill,
            backgroundColor: tones.primary.border,
        },
        fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: tones.primary.color },
    });
