import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { formatOrdinal } from '../../domain/competition/competitionText.js';
import { PODIUM_SIZE } from '../../domain/competition/ranking.js';
import Badge from '../ui/Badge.jsx';

/** The overall and class ranks of a result of `getStanding`. */
export default function RankBadges({ standing: { rank, classRank, entrant } }) {
    const isOnPodium = rank <= PODIUM_SIZE;

    return (
        <View style={styles.badges}>
            <Badge
                label={`${formatOrdinal(rank)} place`}
                icon={isOnPodium ? 'trophy' : undefined}
                tone={isOnPodium ? 'warning' : 'primary'}
                isLarge
            />
            {Boolean(classRank) && (
                <Badge label={`${formatOrdinal(classRank)} in ${entrant.className}`} tone="neutral" />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    badges: {
        maxWidth: '100%',
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
    },
});
