import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import AppText from '../ui/AppText.jsx';
import Card from '../ui/Card.jsx';
import ListRow from '../ui/ListRow.jsx';
import ProgressRing from '../ui/ProgressRing.jsx';
import RowList from '../ui/RowList.jsx';

const STEP_CONTENT = {
    dog: {
        title: 'Add a dog',
        icon: 'paw',
        hint: 'A name is enough to begin',
        describeResult: (dog) => dog.name,
        getRoute: () => ['DogEditor'],
    },
    treadmill: {
        title: 'Add a treadmill',
        icon: 'bluetooth',
        hint: 'Pair the sensor, enter the roller size',
        describeResult: (treadmill) => treadmill.nickname,
        getRoute: (treadmill) => (treadmill ? ['SensorPairing', { treadmillId: treadmill.id }] : ['TreadmillEditor']),
    },
    goal: {
        title: 'Set a weekly goal',
        icon: 'flag',
        hint: 'A distance to aim for',
        describeResult: (dog, { distance }) => `${distance.formatWithUnit(dog.weeklyGoalM, 0, 2)} a week`,
        // Without a dog, the dog editor sets the goal along with the name.
        getRoute: (dog) => (dog ? ['WeeklyGoal', { dogId: dog.id }] : ['DogEditor']),
    },
    units: {
        title: 'Choose units',
        icon: 'options',
        hint: 'For distance and weight',
        describeResult: (_subject, { distance, weight }) => `${distance.symbol} and ${weight.symbol}`,
        getRoute: () => ['Units'],
    },
};

export default function SetupChecklist({ steps }) {
    const doneCount = steps.filter((step) => step.isDone).length;

    return (
        <Card isFeature style={styles.card}>
            <View style={styles.header}>
                <View style={styles.titles}>
                    <AppText variant="title" role="heading">
                        Get set up
                    </AppText>
                    <AppText variant="secondary">
                        {steps.length - doneCount === 1 ? 'One step to go' : 'Quick steps to a first run'}
                    </AppText>
                </View>
                <ProgressRing
                    progress={doneCount / steps.length}
                    label={`${doneCount} of ${steps.length} steps done`}
                    size={52}
                    strokeWidth={6}
                    tone="success"
                >
                    <AppText variant="captionStrong" maxFontSizeMultiplier={1.2}>
                        {doneCount}/{steps.length}
                    </AppText>
                </ProgressRing>
            </View>
            <RowList>
                {steps.map((step) => (
                    <SetupStepRow key={step.kind} step={step} />
                ))}
            </RowList>
        </Card>
    );
}

function SetupStepRow({ step: { kind, isDone, subject } }) {
    const navigation = useNavigation();
    const formatter = useFormatter();
    const { title, icon, hint, describeResult, getRoute } = STEP_CONTENT[kind];

    if (isDone) {
        return (
            <View accessible aria-label={`${title}, done`}>
                <ListRow icon="checkmark" tone="success" title={title} subtitle={describeResult(subject, formatter)} />
            </View>
        );
    }
    return (
        <ListRow
            icon={icon}
            title={title}
            subtitle={hint}
            label={`${title}, not done`}
            onPress={() => navigation.navigate(...getRoute(subject))}
        />
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    titles: { flex: 1 },
});
