import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useOpenSession } from '../../hooks/useOpenSession.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import { formatDuration } from '../../utils/formatDuration.js';
import DogAvatar from '../dogs/DogAvatar.jsx';
import SyncBadge, { getSyncLabel } from '../sync/SyncBadge.jsx';
import AppText from '../ui/AppText.jsx';
import Divider from '../ui/Divider.jsx';
import Touchable from '../ui/Touchable.jsx';
import SessionDistance from './SessionDistance.jsx';

/** A slice of a day's card: the first and last rows draw its rounded ends. */
export default function HistorySessionRow({ session, dog, isFirst, isLast }) {
    const styles = useThemedStyles(createStyles);
    const { distance, formatTime } = useFormatter();
    const openSession = useOpenSession();
    const details = [
        formatTime(session.startedAt),
        formatDuration(session.activeSec),
        session.competitionRunId && 'Competition',
        session.correctedFromId && 'Corrected',
    ].filter(Boolean);
    const spokenParts = [dog.name, distance.formatWithUnit(session.distanceM), ...details, getSyncLabel(session)];

    return (
        <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
            {!isFirst && <Divider />}
            <Touchable
                label={spokenParts.filter(Boolean).join(', ')}
                onPress={() => openSession(session)}
                style={styles.row}
            >
                <DogAvatar dog={dog} size={40} />
                <View style={styles.text}>
                    <View style={styles.titleRow}>
                        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
                            {dog.name}
                        </AppText>
                        <SyncBadge session={session} />
                    </View>
                    <AppText variant="secondary" style={styles.details}>
                        {details.join(' · ')}
                    </AppText>
                </View>
                <SessionDistance session={session} />
            </Touchable>
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        slice: {
            paddingHorizontal: SPACING.lg,
            borderLeftWidth: 1,
            borderRightWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.card,
        },
        first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
        last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
        row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
        text: { flex: 1, gap: 1 },
        titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
        name: { flexShrink: 1 },
        details: { fontSize: 13, lineHeight: 18 },
    });
