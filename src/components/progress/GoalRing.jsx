import { StyleSheet } from 'react-native';

import { FONTS } from '../../constants/theme.js';
import { getGoalPercent } from '../../domain/progress/weeklyGoal.js';
import AppText from '../ui/AppText.jsx';
import Icon from '../ui/Icon.jsx';
import ProgressRing from '../ui/ProgressRing.jsx';

const MAX_SHOWN_PERCENT = 999;

/** The share of `goalM` that `distanceM` covers. It is empty when `goalM` is null. */
export default function GoalRing({ distanceM, goalM }) {
    if (goalM === null) {
        return (
            <ProgressRing progress={0} label="No weekly goal">
                <Icon name="flag-outline" size={24} color="secondaryText" />
                <AppText variant="caption" maxFontSizeMultiplier={1.2}>
                    No goal
                </AppText>
            </ProgressRing>
        );
    }

    const percent = Math.min(getGoalPercent(distanceM, goalM), MAX_SHOWN_PERCENT);
    const isMet = percent >= 100;
    return (
        <ProgressRing
            progress={percent / 100}
            label={`${percent}% of the weekly goal`}
            tone={isMet ? 'success' : 'primary'}
        >
            <AppText maxFontSizeMultiplier={1} style={[styles.percent, isMet && styles.threeDigits]}>
                {percent}%
            </AppText>
            <AppText variant="caption" maxFontSizeMultiplier={1.2}>
                {isMet ? 'goal met' : 'of goal'}
            </AppText>
        </ProgressRing>
    );
}

const styles = StyleSheet.create({
    percent: { fontFamily: FONTS.display, fontSize: 24, lineHeight: 28, fontVariant: ['tabular-nums'] },
    threeDigits: { fontSize: 21 },
});
