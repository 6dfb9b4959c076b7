import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { describeWorkout } from '../../domain/workout/describeWorkout.js';
import ListRow from '../ui/ListRow.jsx';
import WorkoutOutline from './WorkoutOutline.jsx';

export default function WorkoutRow({ workout, trailing, onPress }) {
    const formatter = useFormatter();
    return (
        <ListRow
            title={workout.name}
            subtitle={describeWorkout(workout, formatter)}
            trailing={trailing}
            onPress={onPress}
        >
            <WorkoutOutline blocks={workout.blocks} style={styles.outline} />
        </ListRow>
    );
}

const styles = StyleSheet.create({
    outline: { marginTop: SPACING.sm },
});
