import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { DARK_THEME, RADIUS, SPACING } from '../../src/constants/theme.js';
import PanelGroup from './PanelGroup.jsx';
import PhoneControls from './PhoneControls.jsx';
import SensorControls from './SensorControls.jsx';

const { colors } = DARK_THEME;

/** Controls for the stand-ins, behind a tab at the screen's right edge. It renders outside the app's providers. */
export default function DevPanel({ simulator, network, pushGateway }) {
    const sensors = simulator.getSensors();
    const [visibility, setVisibility] = useState('collapsed');
    const [selectedSensor, setSelectedSensor] = useState(sensors[0]);

    if (visibility === 'hidden') {
        return null;
    }
    if (visibility === 'collapsed') {
        return (
            <Pressable
                role="button"
                aria-label="Open dev panel"
                hitSlop={SPACING.sm}
                onPress={() => setVisibility('open')}
                style={styles.tab}
            >
                <Text allowFontScaling={false} style={styles.tabLabel}>
                    {'D\nE\nV'}
                </Text>
            </Pressable>
        );
    }
    return (
        <View style={styles.panel}>
            <View style={styles.header}>
                <PanelGroup
                    title="Dev panel"
                    buttons={[
                        { label: 'Close', onPress: () => setVisibility('collapsed') },
                        { label: 'Hide until reload', onPress: () => setVisibility('hidden') },
                    ]}
                />
            </View>
            <ScrollView contentContainerStyle={styles.content}>
                <PanelGroup
                    title="Simulated sensor"
                    buttons={sensors.map((sensor) => ({
                        label: sensor.name,
                        isSelected: sensor === selectedSensor,
                        onPress: () => setSelectedSensor(sensor),
                    }))}
                />
                <SensorControls sensor={selectedSensor} />
                <PhoneControls simulator={simulator} network={network} pushGateway={pushGateway} />
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    tab: {
        position: 'absolute',
        top: '42%',
        right: 0,
        width: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderTopLeftRadius: SPACING.sm,
        borderBottomLeftRadius: SPACING.sm,
        backgroundColor: colors.input,
        opacity: 0.8,
    },
    tabLabel: { color: colors.text, fontSize: 9, fontWeight: '700', textAlign: 'center' },
    panel: {
        position: 'absolute',
        right: 0,
        bottom: 0,
        left: 0,
        maxHeight: '48%',
        borderTopLeftRadius: RADIUS.card,
        borderTopRightRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    header: { padding: SPACING.md, borderBottomWidth: 1, borderColor: colors.border },
    content: { gap: SPACING.md, padding: SPACING.md, paddingBottom: 2 * SPACING.xxl },
});
