import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useOpenRecording } from '../../hooks/useOpenRecording.js';
import { useRecording } from '../../hooks/useRecording.js';
import { formatClock } from '../../utils/formatDuration.js';
import DogAvatar from '../dogs/DogAvatar.jsx';
import AppText from '../ui/AppText.jsx';
import Badge from '../ui/Badge.jsx';
import Card from '../ui/Card.jsx';
import Figure from '../ui/Figure.jsx';
import Touchable from '../ui/Touchable.jsx';
import { describeActivity, listNotices } from './describeRecording.js';
import SessionControls from './SessionControls.jsx';

// With less room for the names, the badge moves to a line of its own.
const MIN_NAMES_WIDTH = 84;

function OverviewCard({ recordingId, onFinish }) {
    const recording = useRecording(recordingId);
    const openRecording = useOpenRecording();
    const { speed, distance } = useFormatter();
    const { fontScale } = useWindowDimensions();
    const { name, dog, treadmill, status, speedMs, elapsedSec, distanceM } = recording;
    const activity = describeActivity(recording);
    const [notice] = listNotices(recording);
    const label = [
        `${name} on ${treadmill.nickname}`,
        activity.label,
        speedMs !== null && speed.formatWithUnit(speedMs, 2),
        formatClock(elapsedSec),
        distance.formatWithUnit(distanceM),
    ];

    return (
        <Card isFeature style={styles.card}>
            <Touchable
                label={label.filter(Boolean).join(', ')}
                onPress={() => openRecording(recording)}
                style={styles.summary}
            >
                <View style={styles.header}>
                    <DogAvatar dog={dog} />
                    <View style={[styles.names, { minWidth: MIN_NAMES_WIDTH * fontScale }]}>
                        <AppText variant="bodyStrong" numberOfLines={1}>
                            {name}
                        </AppText>
                        <AppText variant="caption" numberOfLines={1}>
                            {treadmill.nickname}
                        </AppText>
                    </View>
                    <Badge {...activity} />
                </View>
                <View style={styles.figures}>
                    <Figure
                        size="medium"
                        label="Speed"
                        value={speed.format(speedMs, 2)}
                        unit={speed.symbol}
                        style={styles.speed}
                    />
                    <Figure label="Time" value={formatClock(elapsedSec)} style={styles.figure} />
                    <Figure
                        label="Distance"
                        value={distance.format(distanceM)}
                        unit={distance.symbol}
                        style={styles.figure}
                    />
                </View>
            </Touchable>
            {notice && (
                <AppText variant="secondary">
                    {notice.title ? `${notice.title}. ${notice.message}` : notice.message}
                </AppText>
            )}
            {status !== 'recording' && status !== 'waiting' && (
                <SessionControls recording={recording} onFinish={onFinish} />
            )}
        </Card>
    );
}

export default memo(OverviewCard);

const styles = StyleSheet.create({
    card: { padding: SPACING.lg },
    summary: { gap: SPACING.md },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
    names: { flex: 1 },
    figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACING.sm },
    speed: { flexGrow: 1, minWidth: 110 },
    figure: { minWidth: 62, marginRight: SPACING.xs },
});
