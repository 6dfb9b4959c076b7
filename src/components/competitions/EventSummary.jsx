import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { createResultFormat } from '../../domain/competition/createResultFormat.js';
import { formatCount } from '../../utils/formatCount.js';
import AppText from '../ui/AppText.jsx';
import Badge from '../ui/Badge.jsx';
import Figure from '../ui/Figure.jsx';
import ProgressRing from '../ui/ProgressRing.jsx';

const BADGE_BY_STATUS = {
    draft: { label: 'Draft', icon: 'create-outline', tone: 'neutral' },
    running: { label: 'Running', icon: 'ellipse', tone: 'success' },
    done: { label: 'Finished', icon: 'flag', tone: 'primary' },
};

/** The progress of an event as a ring, beside its status and its leader. */
export default function EventSummary({ event }) {
    const formatter = useFormatter();
    const { competition, entrants, runs, queue, ranking } = event;
    const isDone = competition.status === 'done';
    const plannedRunCount = runs.length + (isDone ? 0 : queue.length);
    const [leader] = ranking.ranked;
    const resultFormat = createResultFormat(formatter, event);

    return (
        <View style={styles.summary}>
            <ProgressRing
                progress={runs.length / Math.max(1, plannedRunCount)}
                label={`${runs.length} of ${formatCount(plannedRunCount, 'run')} done`}
                size={104}
                strokeWidth={11}
            >
                <Figure value={String(runs.length)} size="medium" align="center" />
                <AppText variant="caption" maxFontSizeMultiplier={1}>
                    of {formatCount(plannedRunCount, 'run')}
                </AppText>
            </ProgressRing>
            <View style={styles.text}>
                <Badge {...BADGE_BY_STATUS[competition.status]} />
                {leader ? (
                    <>
                        <Figure
                            value={resultFormat.formatValue(leader.bestRun)}
                            unit={resultFormat.unit}
                            size="medium"
                        />
                        <AppText variant="secondary" numberOfLines={2}>
                            {isDone ? 'Winner' : 'Leader'}: {leader.entrant.displayName}
                        </AppText>
                    </>
                ) : (
                    <>
                        <Figure value={String(entrants.length)} unit="entered" size="medium" />
                        <AppText variant="secondary">No results yet</AppText>
                    </>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
    text: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
});
