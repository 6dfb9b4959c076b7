import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { describeWorkout } from '../../domain/workout/describeWorkout.js';
import AppText from '../ui/AppText.jsx';
import Card from '../ui/Card.jsx';
import WorkoutOutline from './WorkoutOutline.jsx';

export default function WorkoutOverviewCard({ blocks, speedCeilingMs = null }) {
    const formatter = useFormatter();
    return (
        <Card isFeature style={styles.card}>
            <AppText variant="heading">{describeWorkout({ blocks, speedCeilingMs }, formatter)}</AppText>
            <WorkoutOutline blocks={blocks} height={56} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.md },
});
