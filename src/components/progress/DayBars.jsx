import { StyleSheet, View } from 'react-native';

import { SPACING, withOpacity } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import { useToday } from '../../hooks/useToday.js';
import { toCalendarDate } from '../../utils/calendarDate.js';
import AppText from '../ui/AppText.jsx';

const MAX_BAR_HEIGHT = 58;
const MIN_BAR_HEIGHT = 4;
const MAX_TEXT_SCALE = 1.2;

/** A week's distance per day, from `listDailyTotals`, with today highlighted. */
export default function DayBars({ days, isLoaded }) {
    const styles = useThemedStyles(createStyles);
    const { distance, formatWeekday } = useFormatter();
    const todayDate = toCalendarDate(useToday());
    const maxM = Math.max(1, ...days.map((day) => day.distanceM));
    const dayTexts = days
        .filter((day) => day.distanceM > 0)
        .map((day) => `${formatWeekday(day.date)} ${distance.formatWithUnit(day.distanceM, 1)}`);

    return (
        <View
            accessible
            role="img"
            aria-label={`Distance by day: ${dayTexts.join(', ') || 'none yet this week'}`}
            style={styles.row}
        >
            {isLoaded && dayTexts.length === 0 && (
                <AppText
                    variant="secondary"
                    align="center"
                    maxFontSizeMultiplier={MAX_TEXT_SCALE}
                    style={styles.notice}
                >
                    No runs yet this week
                </AppText>
            )}
            {days.map(({ date, distanceM }) => {
                const isToday = date === todayDate;
                const hasDistance = distanceM > 0;
                const height = Math.max(MIN_BAR_HEIGHT, (distanceM / maxM) * MAX_BAR_HEIGHT);
                return (
                    <View key={date} style={styles.day}>
                        {hasDistance && (
                            <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                                {distance.format(distanceM, distance.fromSi(distanceM) < 0.1 ? 2 : 1)}
                            </AppText>
                        )}
                        <View style={[styles.bar, hasDistance && (isToday ? styles.today : styles.past), { height }]} />
                        <AppText
                            variant={isToday ? 'captionStrong' : 'caption'}
                            numberOfLines={1}
                            maxFontSizeMultiplier={MAX_TEXT_SCALE}
                        >
                            {formatWeekday(date)}
                        </AppText>
                    </View>
                );
            })}
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        row: { minHeight: MAX_BAR_HEIGHT + 42, flexDirection: 'row', marginHorizontal: -SPACING.xs },
        notice: { position: 'absolute', top: SPACING.xxl, left: 0, right: 0 },
        day: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
        bar: { width: '62%', maxWidth: 30, marginBottom: SPACING.xs, borderRadius: 8, backgroundColor: colors.track },
        past: { backgroundColor: withOpacity(colors.chart, 0.55) },
        today: { backgroundColor: colors.chart },
    });
