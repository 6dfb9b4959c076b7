import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { getWorkoutContent } from '../../domain/workout/steps.js';
import { WORKOUT_TEMPLATES } from '../../domain/workout/templates.js';
import { useWorkouts } from '../../hooks/useWorkouts.js';
import AppText from '../ui/AppText.jsx';
import Banner from '../ui/Banner.jsx';
import BottomSheet from '../ui/BottomSheet.jsx';
import Button from '../ui/Button.jsx';
import IconTile from '../ui/IconTile.jsx';
import RowList from '../ui/RowList.jsx';
import WorkoutRow from './WorkoutRow.jsx';

/**
 * Offers the user's workouts and the templates, after an optional `leadingGroup` (`{ title, ...useWorkouts() }`).
 * It closes itself before it calls `onSelect` with the chosen workout's content.
 */
export default function WorkoutSheet({ title, subtitle, actionIcon, leadingGroup, onSelect, onClose }) {
    const navigation = useNavigation();
    const groups = [
        leadingGroup,
        { title: 'My workouts', ...useWorkouts() },
        { title: 'Templates (not veterinary advice)', workouts: WORKOUT_TEMPLATES },
    ].filter(Boolean);
    const failedGroup = groups.find((group) => group.status === 'error');

    function selectWorkout(workout) {
        onClose();
        onSelect(getWorkoutContent(workout));
    }

    function openWorkoutList() {
        onClose();
        navigation.navigate('WorkoutList');
    }

    return (
        <BottomSheet
            title={title}
            subtitle={subtitle}
            onClose={onClose}
            footer={
                <Button label="Edit workouts" icon="create-outline" variant="secondary" onPress={openWorkoutList} />
            }
        >
            {failedGroup && (
                <Banner
                    message="Saved workouts couldn’t be read."
                    actionLabel="Try again"
                    onAction={failedGroup.retry}
                />
            )}
            {groups
                .filter((group) => group.workouts.length > 0)
                .map((group) => (
                    <View key={group.title} style={styles.group}>
                        <AppText variant="captionStrong" color="secondaryText" role="heading" numberOfLines={2}>
                            {group.title}
                        </AppText>
                        <RowList>
                            {group.workouts.map((workout) => (
                                <WorkoutRow
                                    key={workout.id}
                                    workout={workout}
                                    trailing={<IconTile icon={actionIcon} isRound />}
                                    onPress={() => selectWorkout(workout)}
                                />
                            ))}
                        </RowList>
                    </View>
                ))}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    group: { marginTop: SPACING.sm },
});
