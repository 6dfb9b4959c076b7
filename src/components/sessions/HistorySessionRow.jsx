import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import { formatDuration } from '../../utils/formatDuration.js';
import DogAvatar from '../dogs/DogAvatar.jsx';
import Divider from '../ui/Divider.jsx';
import SessionRow from './SessionRow.jsx';

/** A slice of a day's card: the first and last rows draw its rounded ends. */
export default function HistorySessionRow({ session, dog, isFirst, isLast }) {
    const styles = useThemedStyles(createStyles);
    const { formatTime } = useFormatter();
    const details = [
        formatTime(session.startedAt),
        formatDuration(session.activeSec),
        session.competitionRunId && 'Competition',
        session.correctedFromId && 'Corrected',
    ].filter(Boolean);

    return (
        <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
            {!isFirst && <Divider />}
            <SessionRow
                session={session}
                leading={<DogAvatar dog={dog} size={40} />}
                title={dog.name}
                details={details}
            />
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
    });
