import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useObservable } from '../../hooks/useObservable.js';
import { useOpenRecording } from '../../hooks/useOpenRecording.js';
import { useRecording } from '../../hooks/useRecording.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import { formatClock } from '../../utils/formatDuration.js';
import AppText from '../ui/AppText.jsx';
import Icon from '../ui/Icon.jsx';
import IconTile from '../ui/IconTile.jsx';
import Touchable from '../ui/Touchable.jsx';
import { describeStatus } from './describeRecording.js';

/** Leads back to the live sessions, or to a timed run, from any screen. It renders nothing without one. */
export default function LiveSessionBar() {
    const navigation = useNavigation();
    const { recording } = useServices();
    const { sessionIds, timedRunIds, hasRestoreError } = useObservable(recording);

    if (sessionIds.length > 1) {
        return (
            <Bar
                icon="pulse"
                tone="success"
                title={`${sessionIds.length} live sessions`}
                subtitle={sessionIds.map((id) => recording.getRecording(id).getSnapshot().name).join(', ')}
                onPress={() => navigation.navigate('LiveOverview', undefined, { pop: true })}
            />
        );
    }
    const recordingId = sessionIds[0] ?? timedRunIds[0];
    if (recordingId) {
        return <RecordingBar recordingId={recordingId} />;
    }
    if (hasRestoreError) {
        return (
            <Bar
                icon="warning"
                tone="danger"
                title="Couldn’t check for unfinished sessions"
                subtitle="Tap to try again"
                onPress={recording.retryRestore}
            />
        );
    }
    return null;
}

function RecordingBar({ recordingId }) {
    const recording = useRecording(recordingId);
    const openRecording = useOpenRecording();
    const { distance } = useFormatter();
    const { label, icon, tone } = describeStatus(recording);

    return (
        <Bar
            icon={icon === 'ellipse' ? 'pulse' : icon}
            tone={tone}
            title={recording.name}
            subtitle={`${label} · ${formatClock(recording.elapsedSec)} · ${distance.formatWithUnit(recording.distanceM)}`}
            onPress={() => openRecording(recording)}
        />
    );
}

function Bar({ icon, tone, title, subtitle, onPress }) {
    const styles = useThemedStyles(createStyles);

    return (
        <Touchable label={`${title}, ${subtitle}`} onPress={onPress} style={styles.bar}>
            <IconTile icon={icon} tone={tone} size={36} isRound />
            <View style={styles.text}>
                <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                    {title}
                </AppText>
                <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.subtitle}>
                    {subtitle}
                </AppText>
            </View>
            <Icon name="chevron-up" size={20} color="secondaryText" />
        </Touchable>
    );
}

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        bar: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.md,
            paddingVertical: SPACING.sm,
            paddingLeft: SPACING.md,
            paddingRight: SPACING.lg,
            borderRadius: RADIUS.feature,
            borderWidth: 2,
            borderColor: colors.chart,
            backgroundColor: colors.card,
            boxShadow: shadows.floating,
        },
        text: { flex: 1 },
        subtitle: { fontVariant: ['tabular-nums'] },
    });
