import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { hasPermission } from '../../../functions/shared/roles.js';
import { SPACING } from '../../constants/theme.js';
import { useStartSession } from '../../hooks/useStartSession.js';
import Banner from '../ui/Banner.jsx';
import Button from '../ui/Button.jsx';
import WorkoutPicker from '../workouts/WorkoutPicker.jsx';

const MIN_START_WIDTH = 168;

/** The Start button and the workout picker, or the reason why the user cannot record. */
export default function StartControls({ dog, treadmill }) {
    const navigation = useNavigation();
    const { fontScale } = useWindowDimensions();
    const startSession = useStartSession();

    if (!hasPermission(dog.role, 'record')) {
        return (
            <Banner
                icon="eye-outline"
                tone="neutral"
                title="View only"
                message={`You can follow ${dog.name}’s training, but not record it.`}
            />
        );
    }
    if (!treadmill) {
        return <Button label="Add a treadmill" icon="add" onPress={() => navigation.navigate('TreadmillEditor')} />;
    }
    return (
        <View style={styles.row}>
            <Button
                label="Start session"
                icon="play"
                onPress={() => startSession({ dog, treadmill })}
                style={[styles.start, { flexBasis: MIN_START_WIDTH * fontScale }]}
            />
            <View style={styles.workout}>
                <WorkoutPicker dog={dog} onStart={(workout) => startSession({ dog, treadmill, workout })} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
    // Start takes nearly all of the spare width; once the row wraps, each button fills its own line.
    start: { flexGrow: 100, flexShrink: 1 },
    workout: { flexGrow: 1 },
});
