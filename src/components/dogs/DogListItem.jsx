import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROLE_LABELS } from '../../../functions/shared/roles.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { describeDog } from '../../domain/dog/describeDog.js';
import { getGoalPercent } from '../../domain/progress/weeklyGoal.js';
import { sumDistanceM } from '../../domain/progress/weeklyTotals.js';
import { getWeekRange, getWeekStartDate } from '../../domain/progress/weeks.js';
import { useSessionQuery } from '../../hooks/useSessionQuery.js';
import { toCalendarDate } from '../../utils/calendarDate.js';
import AppText from '../ui/AppText.jsx';
import Card from '../ui/Card.jsx';
import Icon from '../ui/Icon.jsx';
import DogAvatar from './DogAvatar.jsx';
import RoleBadge from './RoleBadge.jsx';

function useWeekDistanceM(dogId, todayMillis) {
    const weekStartDate = getWeekStartDate(todayMillis);
    const loadDistanceM = useCallback(
        async (store) => sumDistanceM(await store.loadSessions({ dogId, ...getWeekRange(weekStartDate) })),
        [dogId, weekStartDate],
    );
    return useSessionQuery(dogId, loadDistanceM).data;
}

function GoalBar({ percent }) {
    const { colors, tones } = useTheme();
    const fillColor = percent >= 100 ? tones.success.color : colors.chart;

    return (
        <View style={[styles.track, { backgroundColor: colors.track }]}>
            <View style={[styles.fill, { width: `${Math.min(percent, 100)}%`, backgroundColor: fillColor }]} />
        </View>
    );
}

export default function DogListItem({ dog, todayMillis }) {
    const navigation = useNavigation();
    const { distance } = useFormatter();
    const distanceM = useWeekDistanceM(dog.id, todayMillis);
    const description = describeDog(dog, toCalendarDate(todayMillis));
    const weekText = dog.weeklyGoalM
        ? `${distance.format(distanceM, 1)} of ${distance.formatWithUnit(dog.weeklyGoalM, 0, 1)} this week`
        : `${distance.formatWithUnit(distanceM, 1)} this week`;

    return (
        <Card
            label={[dog.name, ROLE_LABELS[dog.role], description, weekText].filter(Boolean).join(', ')}
            onPress={() => navigation.navigate('DogProfile', { dogId: dog.id })}
            style={styles.card}
        >
            <DogAvatar dog={dog} size={60} />
            <View style={styles.text}>
                <View style={styles.nameRow}>
                    <AppText variant="title" numberOfLines={2} style={styles.name}>
                        {dog.name}
                    </AppText>
                    <RoleBadge role={dog.role} />
                </View>
                {description !== '' && (
                    <AppText variant="secondary" numberOfLines={2}>
                        {description}
                    </AppText>
                )}
                {dog.weeklyGoalM !== null && <GoalBar percent={getGoalPercent(distanceM ?? 0, dog.weeklyGoalM)} />}
                <AppText variant="caption">{weekText}</AppText>
            </View>
            <Icon name="chevron-forward" size={18} color="secondaryText" />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center' },
    text: { flex: 1, gap: 2, marginLeft: SPACING.xs / 2 },
    nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: 2 },
    name: { flexShrink: 1 },
    track: { height: 6, marginTop: SPACING.xs + 2, marginBottom: 2, borderRadius: RADIUS.pill, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: RADIUS.pill },
});
