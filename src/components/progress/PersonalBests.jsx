import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { getWeekStartDate } from '../../domain/progress/weeks.js';
import { useOpenSession } from '../../hooks/useOpenSession.js';
import { useToday } from '../../hooks/useToday.js';
import { formatClock, MISSING_VALUE } from '../../utils/formatDuration.js';
import AppText from '../ui/AppText.jsx';
import ButtonRow from '../ui/ButtonRow.jsx';
import Card from '../ui/Card.jsx';
import Figure from '../ui/Figure.jsx';
import IconTile from '../ui/IconTile.jsx';
import { BEST_LABELS } from './bestLabels.js';

function describeDay(best, todayMillis, formatRelativeDay) {
    if (best === null) {
        return 'Not yet';
    }
    if (best.weekStartDate === getWeekStartDate(todayMillis)) {
        return 'This week';
    }
    return formatRelativeDay(best.session?.startedAt ?? best.weekStartDate, todayMillis);
}

/** The four bests of `findPersonalBests`. Each opens its session or its week. */
export default function PersonalBests({ dogId, bests }) {
    const navigation = useNavigation();
    const openSession = useOpenSession();
    const { distance, speed } = useFormatter();

    function openBest({ session, weekStartDate }) {
        if (session) {
            openSession(session);
        } else {
            navigation.navigate('History', { dogId, weekStartDate });
        }
    }

    const getCardProps = (kind) => ({ label: BEST_LABELS[kind], best: bests[kind], onOpen: openBest });
    return (
        <>
            <ButtonRow>
                <BestCard
                    {...getCardProps('longestDistance')}
                    icon="trail-sign"
                    format={distance.format}
                    unit={distance.symbol}
                />
                <BestCard {...getCardProps('longestSession')} icon="time" format={formatClock} />
            </ButtonRow>
            <ButtonRow>
                <BestCard {...getCardProps('fastestMinute')} icon="flash" format={speed.format} unit={speed.symbol} />
                <BestCard
                    {...getCardProps('biggestWeek')}
                    icon="calendar"
                    format={(distanceM) => distance.format(distanceM, 1)}
                    unit={distance.symbol}
                />
            </ButtonRow>
        </>
    );
}

function BestCard({ label, best, icon, format, unit, onOpen }) {
    const { formatRelativeDay } = useFormatter();
    const todayMillis = useToday();
    const value = best ? format(best.value) : MISSING_VALUE;
    const dayText = describeDay(best, todayMillis, formatRelativeDay);

    return (
        <Card
            label={`${label}: ${[value, unit].filter(Boolean).join(' ')}, ${dayText}`}
            onPress={best && (() => onOpen(best))}
            style={styles.card}
        >
            <View style={styles.header}>
                <IconTile icon={icon} tone={best ? 'warning' : 'neutral'} />
                <AppText variant="caption" align="right" style={styles.day}>
                    {dayText}
                </AppText>
            </View>
            <Figure value={value} unit={best && unit} label={label} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: SPACING.sm, paddingVertical: SPACING.lg - 2 },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    day: { flex: 1 },
});
