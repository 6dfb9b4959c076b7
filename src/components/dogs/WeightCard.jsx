import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasPermission } from '../../../functions/shared/roles.js';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { formatWeightWithUnit } from '../../domain/dog/formatWeight.js';
import { describeWeightChange, listDailyWeights } from '../../domain/dog/weightEntries.js';
import { useRecords } from '../../hooks/useRecords.js';
import AppText from '../ui/AppText.jsx';
import Banner from '../ui/Banner.jsx';
import Card from '../ui/Card.jsx';
import TextButton from '../ui/TextButton.jsx';
import WeightChart from './WeightChart.jsx';

// Bounds the cost of opening a profile; the weight list and the report have every entry.
const MAX_CHARTED_COUNT = 60;

/** The latest weight and the chart. With `hasActions`, it links to adding a weight and to the list of weights. */
export default function WeightCard({ dog, hasActions = true }) {
    const navigation = useNavigation();
    const formatter = useFormatter();
    const { status, records, retry } = useRecords('weightEntry', dog.id);
    const weights = useMemo(() => listDailyWeights(records).slice(-MAX_CHARTED_COUNT), [records]);
    const canAdd = hasActions && hasPermission(dog.role, 'edit');
    const hasWeights = weights.length > 0;

    if (status === 'error') {
        return <Banner message="The weights couldn’t be read." actionLabel="Try again" onAction={retry} />;
    }
    if (status === 'loading' || (!hasWeights && !hasActions)) return null;

    return (
        <Card>
            <View style={styles.row}>
                <View style={styles.title}>
                    <AppText variant="heading" role="heading">
                        Weight
                    </AppText>
                    {hasWeights && (
                        <AppText color="secondaryText">{formatWeightWithUnit(weights.at(-1).kg, formatter)}</AppText>
                    )}
                </View>
                {canAdd && (
                    <TextButton
                        label="Add weight"
                        onPress={() => navigation.navigate('WeightEditor', { dogId: dog.id })}
                        style={styles.link}
                    />
                )}
            </View>
            {hasWeights ? (
                <>
                    <WeightChart weights={weights} />
                    <View style={styles.row}>
                        <AppText variant="caption" style={styles.change}>
                            {describeWeightChange(weights, formatter) ?? 'A second weight will show the trend'}
                        </AppText>
                        {hasActions && (
                            <TextButton
                                label="All weights"
                                onPress={() => navigation.navigate('WeightList', { dogId: dog.id })}
                                style={styles.link}
                            />
                        )}
                    </View>
                </>
            ) : (
                <AppText variant="secondary">
                    {canAdd
                        ? 'Add a weight to follow it on a chart and see each run’s energy.'
                        : 'No weight recorded yet.'}
                </AppText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: SPACING.sm,
    },
    title: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
    change: { flexShrink: 1 },
    link: { marginVertical: -SPACING.sm - 2 },
});
