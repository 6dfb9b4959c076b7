import { useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../context/FormatterContext.jsx';
import { formatClock } from '../../../utils/formatDuration.js';
import AppText from '../../ui/AppText.jsx';
import Card from '../../ui/Card.jsx';
import Figure from '../../ui/Figure.jsx';

/** The session's main figures as the form would leave them. `previewSession(formValues)` is null for invalid values. */
export default function CorrectionPreview({ control, session, previewSession }) {
    const { distance, speed } = useFormatter();
    // Deferred, because summarizing a long session must not block a drag.
    const corrected = previewSession(useDeferredValue(useWatch({ control })));
    const figures = [
        { label: 'Distance', field: 'distanceM', format: distance.format, unit: distance.symbol },
        { label: 'Time', field: 'activeSec', format: formatClock },
        { label: 'Average', field: 'avgMs', format: speed.format, unit: speed.symbol },
    ];

    return (
        <Card isFeature style={styles.card}>
            {figures.map(({ label, field, format, unit }) => {
                const value = format(corrected?.[field]);
                const originalValue = format(session[field]);
                const isChanged = value !== originalValue;
                return (
                    <View key={field}>
                        <Figure label={label} value={value} unit={unit} tone={isChanged ? 'primary' : undefined} />
                        <AppText variant="captionStrong" color="secondaryText" maxFontSizeMultiplier={1.3}>
                            {isChanged ? `was ${originalValue}` : 'unchanged'}
                        </AppText>
                    </View>
                );
            })}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: SPACING.sm,
        paddingVertical: SPACING.lg,
    },
});
