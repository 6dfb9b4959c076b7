import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, withOpacity } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { formatOrdinal } from '../../domain/competition/competitionText.js';
import AppText from '../ui/AppText.jsx';
import Card from '../ui/Card.jsx';
import Figure from '../ui/Figure.jsx';
import Touchable from '../ui/Touchable.jsx';
import EntrantAvatar from './EntrantAvatar.jsx';

// In display order, from left to right.
const PODIUM_STEPS = [
    { rank: 2, color: 'silver', height: 62, avatarSize: 48 },
    { rank: 1, color: 'gold', height: 88, avatarSize: 60 },
    { rank: 3, color: 'bronze', height: 46, avatarSize: 48 },
];

// The screen's and the card's padding and the gaps between the steps, and the width of one digit of a result.
const HORIZONTAL_SPACE = 90;
const DIGIT_WIDTH = 11;

/** False when large text or a long result would overflow its step. The first three are then listed like the rest. */
export function fitsPodium(ranked, resultFormat, { width, fontScale }) {
    const stepWidth = (width - HORIZONTAL_SPACE) / PODIUM_STEPS.length;
    return ranked
        .slice(0, PODIUM_STEPS.length)
        .every(({ bestRun }) => resultFormat.formatValue(bestRun).length * DIGIT_WIDTH * fontScale <= stepWidth);
}

function PodiumStep({ step, standing, resultFormat, onSelect }) {
    const { colors } = useTheme();
    const block = (
        <LinearGradient
            colors={[withOpacity(colors[step.color], 0.42), withOpacity(colors[step.color], 0.06)]}
            style={[styles.block, { height: step.height }]}
        >
            <AppText variant="display" maxFontSizeMultiplier={1}>
                {step.rank}
            </AppText>
        </LinearGradient>
    );

    if (!standing) {
        return (
            <View style={[styles.step, styles.vacant]} aria-hidden>
                {block}
            </View>
        );
    }
    const { entrant, bestRun, isTied } = standing;
    return (
        <Touchable
            label={`${formatOrdinal(step.rank)} place, ${entrant.displayName}, ${resultFormat.formatWithUnit(bestRun)}`}
            onPress={() => onSelect(entrant)}
            style={styles.step}
        >
            <EntrantAvatar entrant={entrant} size={step.avatarSize} />
            <AppText variant="label" align="center" numberOfLines={3} maxFontSizeMultiplier={1.3} style={styles.name}>
                {entrant.displayName}
            </AppText>
            <Figure value={resultFormat.formatValue(bestRun)} unit={resultFormat.unit} align="center" />
            {isTied && <AppText variant="caption">Tie</AppText>}
            {block}
        </Touchable>
    );
}

/** The first three of `ranked`. */
export default function Podium({ ranked, resultFormat, onSelect }) {
    return (
        <Card isFeature style={styles.podium}>
            {PODIUM_STEPS.map((step) => (
                <PodiumStep
                    key={step.rank}
                    step={step}
                    standing={ranked[step.rank - 1]}
                    resultFormat={resultFormat}
                    onSelect={onSelect}
                />
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    podium: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
    step: { flex: 1, minWidth: 0, alignItems: 'center' },
    vacant: { opacity: 0.4 },
    name: { alignSelf: 'stretch', marginTop: SPACING.sm, fontSize: 15 },
    block: {
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
        marginTop: SPACING.sm,
        borderTopLeftRadius: RADIUS.button,
        borderTopRightRadius: RADIUS.button,
        borderBottomLeftRadius: SPACING.xs,
        borderBottomRightRadius: SPACING.xs,
    },
});
