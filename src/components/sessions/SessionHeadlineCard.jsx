import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { describeSession } from '../../domain/session/describeSession.js';
import { STEP_GAIT_LABELS } from '../../domain/workout/describeWorkout.js';
import { formatClock } from '../../utils/formatDuration.js';
import { BEST_LABELS } from '../progress/bestLabels.js';
import AppText from '../ui/AppText.jsx';
import Badge from '../ui/Badge.jsx';
import Card from '../ui/Card.jsx';
import Figure from '../ui/Figure.jsx';
import GaitBar from './GaitBar.jsx';

export default function SessionHeadlineCard({ dog, session, newBests }) {
    const { distance } = useFormatter();
    const hasBadges = newBests.length > 0 || Boolean(session.competitionRunId || session.correctedFromId);

    return (
        <Card isFeature>
            <View style={styles.figures}>
                <Figure
                    size="large"
                    value={distance.format(session.distanceM)}
                    unit={distance.symbol}
                    label="Distance"
                />
                <Figure size="medium" value={formatClock(session.activeSec)} label="Time" />
            </View>
            {hasBadges && (
                <View style={styles.badges}>
                    {newBests.map((kind) => (
                        <Badge
                            key={kind}
                            icon="trophy"
                            tone="warning"
                            label={`New best: ${BEST_LABELS[kind].toLowerCase()}`}
                        />
                    ))}
                    {Boolean(session.competitionRunId) && <Badge icon="ribbon" label="Competition run" />}
                    {Boolean(session.correctedFromId) && <Badge icon="cut" tone="neutral" label="Corrected" />}
                </View>
            )}
            <AppText>{describeSession(session, dog.name)}</AppText>
            <GaitBar session={session} height={10} />
            <View style={styles.legend}>
                <GaitTime gait="walk" durationSec={session.walkSec} />
                <GaitTime gait="trot" durationSec={session.trotSec} />
                <GaitTime gait="run" durationSec={session.runSec} />
            </View>
        </Card>
    );
}

function GaitTime({ gait, durationSec }) {
    const { tones } = useTheme();
    const label = STEP_GAIT_LABELS[gait];

    return (
        <View accessible aria-label={`${label}: ${formatClock(durationSec)}`} style={styles.gaitTime}>
            <View style={[styles.dot, { backgroundColor: tones[gait].color }]} />
            <AppText variant="caption">{label}</AppText>
            <AppText variant="captionStrong">{formatClock(durationSec)}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        columnGap: SPACING.md,
        marginTop: -SPACING.xs,
    },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
    legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
    gaitTime: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 1 },
    dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
});
