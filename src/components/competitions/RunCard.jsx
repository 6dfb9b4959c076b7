import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { formatDiameter } from '../../domain/calibration/rollerSize.js';
import { describePartialRun } from '../../domain/competition/competitionText.js';
import AppText from '../ui/AppText.jsx';
import Badge from '../ui/Badge.jsx';
import Card from '../ui/Card.jsx';
import Figure from '../ui/Figure.jsx';
import TextButton from '../ui/TextButton.jsx';

/** One run of an entrant. Without `onVoid` and `onRestore` it is read-only. */
export default function RunCard({ run, runNumber, competition, isBest, resultFormat, onVoid, onRestore }) {
    const formatter = useFormatter();
    const isVoid = Boolean(run.voidReason);
    const details = [
        resultFormat.formatOtherFigure(run),
        describePartialRun(run, competition.runSec),
        run.rollerDiameterMm !== competition.rollerDiameterMm &&
            `${formatDiameter(run.rollerDiameterMm, formatter)} roller`,
    ];
    const action = isVoid
        ? { label: 'Restore', icon: 'arrow-undo-outline', onPress: onRestore }
        : { label: 'Void', icon: 'ban-outline', color: 'danger', onPress: onVoid };

    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <AppText variant="label" color="secondaryText">
                    Run {runNumber} · {formatter.formatTime(run.at)}
                </AppText>
                {isBest && <Badge label="Best run" icon="trophy" tone="warning" />}
                {isVoid && <Badge label="Voided" icon="ban" tone="danger" />}
            </View>
            <View style={styles.row}>
                <View style={styles.result}>
                    <Figure
                        value={resultFormat.formatValue(run)}
                        unit={resultFormat.unit}
                        size="medium"
                        tone={isVoid ? 'neutral' : undefined}
                    />
                    <AppText variant="secondary">{details.filter(Boolean).join(' · ')}</AppText>
                </View>
                {action.onPress && <TextButton {...action} accessibilityLabel={`${action.label} run ${runNumber}`} />}
            </View>
            {isVoid && (
                <AppText variant="secondary" color="text">
                    Reason: {run.voidReason}
                </AppText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.xs },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.md,
    },
    result: { flexShrink: 1 },
});
