import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../../functions/shared/limits.js';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { formatDiameter } from '../../domain/calibration/rollerSize.js';
import AppText from '../ui/AppText.jsx';
import Badge from '../ui/Badge.jsx';
import Banner from '../ui/Banner.jsx';
import Card from '../ui/Card.jsx';
import Divider from '../ui/Divider.jsx';
import EmptyState from '../ui/EmptyState.jsx';
import Figure from '../ui/Figure.jsx';
import IconTile from '../ui/IconTile.jsx';

const MIN_SHOWN_ERROR_MM = 0.1;

function describeProblem({ problem, diameterMm }, formatter) {
    if (problem === 'interrupted') {
        return {
            title: 'The sensor dropped out',
            message: 'Some turns may be missing. Keep the phone close and count again.',
        };
    }
    if (problem === 'no-revolutions') {
        return {
            title: 'No turns were counted',
            message: 'Check that the sensor turns with the roller, then count again.',
        };
    }
    const { min, max } = LIMITS.rollerDiameterMm;
    return {
        title: problem === 'too-small' ? 'That roller is too small' : 'That roller is too large',
        message: `The count gives ${formatDiameter(diameterMm, formatter)}, but rollers measure ${min} to ${max} mm. Check the belt length, its unit and the laps.`,
    };
}

/** Shows a result of `useBeltCalibration`. */
export default function CalibrationResult({ result }) {
    const formatter = useFormatter();
    if (result.problem) {
        return <EmptyState icon="alert-circle-outline" tone="warning" {...describeProblem(result, formatter)} />;
    }

    const errorMm = formatter.formatNumber(Math.max(result.errorMm, MIN_SHOWN_ERROR_MM), 1);
    const errorPercent = formatter.formatNumber(result.relativeError * 100, 1);
    return (
        <>
            <Card isFeature>
                <View style={styles.headline}>
                    <IconTile icon="checkmark" tone="success" size={56} isRound />
                    <Figure
                        value={formatter.formatNumber(result.diameterMm, 0, 2)}
                        unit="mm"
                        label="Effective diameter"
                        size="large"
                        align="center"
                    />
                    <Badge
                        label={`Precise to ±${errorMm} mm (${errorPercent}%)`}
                        tone={result.isPrecise ? 'success' : 'warning'}
                    />
                </View>
                <Divider />
                <View style={styles.figures}>
                    <Figure value={formatter.formatNumber(result.lapCount)} label="Laps" align="center" />
                    <Figure
                        value={formatter.formatNumber(result.revolutionCount)}
                        label="Roller turns"
                        align="center"
                    />
                    <Figure
                        value={formatter.shortDistance.format(result.beltLengthM * result.lapCount, 1)}
                        unit={formatter.shortDistance.symbol}
                        label="Pushed"
                        align="center"
                    />
                </View>
            </Card>
            {!result.isPrecise && (
                <Banner
                    icon="sync"
                    title="More laps would help"
                    message="Doubling the laps roughly halves the margin."
                />
            )}
            <AppText variant="secondary" align="center" style={styles.note}>
                This can differ from what a ruler says, because it includes the belt’s thickness and slip.
            </AppText>
        </>
    );
}

const styles = StyleSheet.create({
    headline: { alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.xs },
    figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: SPACING.md },
    note: { paddingHorizontal: SPACING.lg },
});
