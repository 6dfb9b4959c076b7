import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import AppText from '../ui/AppText.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';

export default function HistoryDayHeader({ day: { dayMillis, distanceM }, todayMillis }) {
    const { distance, formatLongDate, formatRelativeDay } = useFormatter();
    const isTodayOrYesterday = differenceInCalendarDays(todayMillis, dayMillis) <= 1;
    const formatDay = isTodayOrYesterday ? formatRelativeDay : formatLongDate;
    const totalText = distance.formatWithUnit(distanceM);

    return (
        <View style={styles.header}>
            <SectionHeader
                title={formatDay(dayMillis, todayMillis)}
                trailing={
                    <AppText variant="secondary" aria-label={`Day total: ${totalText}`}>
                        {totalText}
                    </AppText>
                }
            />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
