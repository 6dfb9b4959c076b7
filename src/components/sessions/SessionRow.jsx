import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { useOpenSession } from '../../hooks/useOpenSession.js';
import SyncBadge, { getSyncLabel } from '../sync/SyncBadge.jsx';
import AppText from '../ui/AppText.jsx';
import Figure from '../ui/Figure.jsx';
import Touchable from '../ui/Touchable.jsx';
import GaitBar from './GaitBar.jsx';

const MIN_WIDTH_WITH_LEADING = 340;

/** A session in a list, with its sync mark, distance and gait bar. It opens the Summary. */
export default function SessionRow({ session, leading, title, details }) {
    const { distance } = useFormatter();
    const openSession = useOpenSession();
    const isStacked = useIsNarrowLayout();
    const hasLeading = !useIsNarrowLayout(MIN_WIDTH_WITH_LEADING);
    const spokenParts = [title, distance.formatWithUnit(session.distanceM), ...details, getSyncLabel(session)];

    return (
        <Touchable
            label={spokenParts.filter(Boolean).join(', ')}
            onPress={() => openSession(session)}
            style={styles.row}
        >
            {hasLeading && leading}
            <View style={styles.text}>
                <View style={styles.titleRow}>
                    <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
                        {title}
                    </AppText>
                    <SyncBadge session={session} />
                </View>
                <AppText variant="secondary" style={styles.details}>
                    {details.join(' · ')}
                </AppText>
                {isStacked && <SessionDistance session={session} align="flex-start" />}
            </View>
            {!isStacked && <SessionDistance session={session} align="flex-end" />}
        </Touchable>
    );
}

function SessionDistance({ session, align }) {
    const { distance } = useFormatter();

    return (
        <View style={styles.distance}>
            <Figure value={distance.format(session.distanceM)} unit={distance.symbol} align={align} />
            <GaitBar session={session} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
    text: { flex: 1, gap: 1 },
    titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
    title: { flexShrink: 1 },
    details: { fontSize: 13, lineHeight: 18 },
    distance: { minWidth: 76, gap: SPACING.xs },
});
