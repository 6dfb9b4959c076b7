import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { isGoalMet } from '../../domain/progress/weeklyGoal.js';
import { useCurrentWeek } from '../../hooks/useCurrentWeek.js';
import AppText from '../ui/AppText.jsx';
import Card from '../ui/Card.jsx';
import GoalRing from './GoalRing.jsx';
import WeekDistance from './WeekDistance.jsx';

/** The dog's current week against a goal that is not saved yet. */
export default function GoalPreviewCard({ dog, goalM }) {
    const { status, week } = useCurrentWeek(dog);
    const previewWeek = { ...week, goalM, isGoalMet: isGoalMet(week.distanceM, goalM) };

    return (
        <Card isFeature style={styles.card}>
            <GoalRing distanceM={week.distanceM} goalM={goalM} />
            <View style={styles.figures}>
                <AppText variant="caption">This week so far</AppText>
                <WeekDistance week={previewWeek} isLoaded={status === 'ready'} size="large" />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
    figures: { flex: 1 },
});
