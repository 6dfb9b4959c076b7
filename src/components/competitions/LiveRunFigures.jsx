import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { METRIC_LABELS } from '../../domain/competition/competitionText.js';
import Figure from '../ui/Figure.jsx';

const MIN_WIDTH_FOR_LARGE_FIGURES = 370;

/** The figure that ranks the run, beside the current speed. */
export default function LiveRunFigures({ run, metric }) {
    const { speed, shortDistance } = useFormatter();
    const { width, fontScale } = useWindowDimensions();
    const [quantity, siValue] = metric === 'topSpeed' ? [speed, run.topMs] : [shortDistance, run.distanceM];
    const figureProps = {
        size: width < MIN_WIDTH_FOR_LARGE_FIGURES * fontScale ? 'medium' : 'large',
        align: 'center',
        style: styles.figure,
    };

    return (
        <View style={styles.figures}>
            <Figure
                value={quantity.format(siValue)}
                unit={quantity.symbol}
                label={METRIC_LABELS[metric]}
                {...figureProps}
            />
            <Figure value={speed.format(run.speedMs, 2)} unit={speed.symbol} label="Speed" {...figureProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    figures: { alignSelf: 'stretch', flexDirection: 'row', gap: SPACING.sm },
    figure: { flex: 1 },
});
