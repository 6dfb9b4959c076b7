import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { formatClock } from '../../utils/formatDuration.js';
import Card from '../ui/Card.jsx';
import Figure from '../ui/Figure.jsx';
import TextButton from '../ui/TextButton.jsx';

const MIN_THREE_COLUMN_WIDTH = 350;

/** `energyKcal` is null without a weight; `onAddWeight`, if given, is offered in its place. */
export default function SessionFiguresCard({ session, energyKcal, onAddWeight }) {
    const { speed, formatNumber } = useFormatter();
    const cellStyle = useIsNarrowLayout(MIN_THREE_COLUMN_WIDTH) ? styles.halfCell : styles.thirdCell;
    const figures = [
        { label: 'Top speed', value: speed.format(session.topMs), unit: speed.symbol },
        { label: 'Average', value: speed.format(session.avgMs), unit: speed.symbol },
        { label: 'Best 60 s', value: speed.format(session.best60Ms), unit: session.best60Ms !== null && speed.symbol },
        { label: 'Longest stretch', value: formatClock(session.longestStretchSec) },
        { label: session.stops === 1 ? 'Stop' : 'Stops', value: formatNumber(session.stops) },
    ];
    if (energyKcal !== null) {
        const value = energyKcal < 1 ? '<1' : `≈${formatNumber(energyKcal)}`;
        figures.push({ label: 'Energy estimate', value, unit: 'kcal' });
    }

    return (
        <Card>
            <View style={styles.grid}>
                {figures.map((figure) => (
                    <Figure key={figure.label} {...figure} style={cellStyle} />
                ))}
                {energyKcal === null && onAddWeight && (
                    <View style={cellStyle}>
                        <TextButton label="Add weight to see energy" onPress={onAddWeight} style={styles.link} />
                    </View>
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
    thirdCell: { width: '33.3%' },
    halfCell: { width: '50%' },
    link: { justifyContent: 'flex-start' },
});
