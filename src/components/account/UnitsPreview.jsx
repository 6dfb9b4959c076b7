import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { getUnits } from '../../utils/units.js';
import Card from '../ui/Card.jsx';
import Figure from '../ui/Figure.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';

const EXAMPLES = [
    { label: 'Distance', quantity: 'distance', siValue: 3200, fractionDigits: 2 },
    { label: 'Speed', quantity: 'speed', siValue: 2.67, fractionDigits: 1 },
    { label: 'Weight', quantity: 'weight', siValue: 20, fractionDigits: 1 },
];

export default function UnitsPreview({ unitSettings }) {
    const { formatNumber } = useFormatter();
    const units = getUnits(unitSettings);

    return (
        <Card>
            <SectionHeader title="How it will look" subtitle="An example run" />
            <View style={styles.figures}>
                {EXAMPLES.map(({ label, quantity, siValue, fractionDigits }) => (
                    <Figure
                        key={label}
                        label={label}
                        value={formatNumber(units[quantity].fromSi(siValue), fractionDigits)}
                        unit={units[quantity].symbol}
                        size="medium"
                    />
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.md },
});
