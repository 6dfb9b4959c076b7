import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { hasPermission } from '../../../functions/shared/roles.js';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useCurrentWeek } from '../../hooks/useCurrentWeek.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { useStreakWeekCount } from '../../hooks/useStreakWeekCount.js';
import DayBars from '../progress/DayBars.jsx';
import GoalRing from '../progress/GoalRing.jsx';
import WeekDistance from '../progress/WeekDistance.jsx';
import AppText from '../ui/AppText.jsx';
import Badge from '../ui/Badge.jsx';
import Banner from '../ui/Banner.jsx';
import Card from '../ui/Card.jsx';
import TextButton from '../ui/TextButton.jsx';

export default function WeekOverviewCard({ dog }) {
    const navigation = useNavigation();
    const { formatDateRange } = useFormatter();
    const { status, retry, week, days } = useCurrentWeek(dog);
    const streakWeekCount = useStreakWeekCount(dog, week.weekStartDate);
    const isStacked = useIsNarrowLayout();
    const hasGoal = week.goalM !== null;

    if (status === 'error') {
        return (
            <Banner
                tone="danger"
                message="This week’s sessions couldn’t be read. Nothing has been erased."
                actionLabel="Try again"
                onAction={retry}
            />
        );
    }
    return (
        <Card isFeature style={styles.card}>
            <View style={isStacked ? styles.stackedSummary : styles.summary}>
                <GoalRing distanceM={week.distanceM} goalM={week.goalM} />
                <View style={isStacked ? styles.stackedFigures : styles.figures}>
                    <AppText variant="caption" maxFontSizeMultiplier={1.4}>
                        This week · {formatDateRange(days[0].date, days.at(-1).date)}
                    </AppText>
                    <WeekDistance week={week} isLoaded={status === 'ready'} size="large" />
                    <View style={styles.status}>
                        {streakWeekCount > 0 && (
                            <Badge icon="flame" tone="warning" label={`${streakWeekCount}-week streak`} />
                        )}
                        {streakWeekCount === 0 && hasGoal && (
                            <Badge icon="flame-outline" tone="neutral" label="No streak yet" />
                        )}
                        {!hasGoal && hasPermission(dog.role, 'edit') && (
                            <TextButton
                                label="Set a goal"
                                onPress={() => navigation.navigate('WeeklyGoal', { dogId: dog.id })}
                                style={styles.goalButton}
                            />
                        )}
                    </View>
                </View>
            </View>
            <DayBars days={days} isLoaded={status === 'ready'} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: SPACING.lg + 2 },
    summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
    figures: { flex: 1 },
    stackedSummary: { alignItems: 'center', gap: SPACING.md },
    stackedFigures: { alignItems: 'center' },
    status: { minHeight: 26, marginTop: 2, alignItems: 'flex-start', gap: SPACING.xs },
    goalButton: { marginVertical: -SPACING.sm },
});
