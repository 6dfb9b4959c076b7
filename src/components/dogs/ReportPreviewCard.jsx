import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { formatTotalTime, sumSessions } from '../../domain/dog/summarizeReport.js';
import AppText from '../ui/AppText.jsx';
import Card from '../ui/Card.jsx';
import Divider from '../ui/Divider.jsx';
import Figure from '../ui/Figure.jsx';
import Icon from '../ui/Icon.jsx';
import AvatarRow from './AvatarRow.jsx';
import DogAvatar from './DogAvatar.jsx';

const CONTENTS = [
    'Totals, time by gait and bests',
    'Weekly distance and weight charts',
    'Health notes and training goals',
    'Every session, with its notes',
];

/** What the report will hold. `sessions` is null while they load. */
export default function ReportPreviewCard({ dog, period, sessions }) {
    const { distance, formatDate, formatNumber } = useFormatter();
    const totals = sessions && sumSessions(sessions);
    const periodText = period.fromDate
        ? `${formatDate(period.fromDate)} – ${formatDate(period.toDate)}`
        : `Everything up to ${formatDate(period.toDate)}`;

    return (
        <Card isFeature style={styles.card}>
            <AvatarRow avatar={<DogAvatar dog={dog} size={48} />}>
                <AppText variant="title">Training report</AppText>
                <AppText variant="secondary">{periodText}</AppText>
            </AvatarRow>
            {totals?.sessionCount === 0 ? (
                <AppText variant="secondary">
                    No sessions in this period. Choose a longer one, or export just the profile and weights.
                </AppText>
            ) : (
                <>
                    <View style={styles.figures}>
                        <Figure
                            value={formatNumber(totals?.sessionCount)}
                            label={totals?.sessionCount === 1 ? 'Session' : 'Sessions'}
                        />
                        <Figure value={distance.format(totals?.distanceM, 1)} unit={distance.symbol} label="Distance" />
                        <Figure value={formatTotalTime(totals?.activeSec, { formatNumber })} label="Time" />
                    </View>
                    <Divider />
                    <View style={styles.contents}>
                        {CONTENTS.map((text) => (
                            <View key={text} style={styles.row}>
                                <Icon name="checkmark-circle" size={18} tone="success" />
                                <AppText variant="secondary" color="text" style={styles.text}>
                                    {text}
                                </AppText>
                            </View>
                        ))}
                    </View>
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.lg },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    text: { flex: 1 },
    figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.md },
    contents: { gap: SPACING.sm },
});
