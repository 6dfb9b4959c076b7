import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    cancelAnimation,
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING, withOpacity } from '../../constants/theme.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import AppText from '../ui/AppText.jsx';
import Icon from '../ui/Icon.jsx';

const PULSE_MILLIS = 1100;

export default function ScanIllustration({ isPulsing }) {
    const styles = useThemedStyles(createStyles);
    const scale = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    useEffect(() => {
        scale.set(1);
        if (isPulsing) {
            scale.set(withRepeat(withTiming(0.86, { duration: PULSE_MILLIS }), -1, true));
            return () => cancelAnimation(scale);
        }
    }, [isPulsing, scale]);

    return (
        <View style={styles.container}>
            <View style={styles.rings} aria-hidden>
                <Animated.View style={[styles.ring, styles.outerRing, pulseStyle]} />
                <Animated.View style={[styles.ring, styles.innerRing, pulseStyle]} />
                <View style={[styles.ring, styles.core]}>
                    <Icon name="bluetooth" size={38} color="onButton" />
                </View>
            </View>
            <AppText variant="title" role="heading" align="center">
                Spin the roller
            </AppText>
            <AppText variant="secondary" align="center">
                The sensor wakes when it moves. Keep your phone close.
            </AppText>
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        container: {
            alignItems: 'center',
            gap: SPACING.xs + 2,
            paddingHorizontal: SPACING.xxl,
            paddingBottom: SPACING.xs,
        },
        rings: { width: 168, height: 168, alignItems: 'center', justifyContent: 'center' },
        ring: { position: 'absolute', borderRadius: RADIUS.pill },
        outerRing: { width: 168, height: 168, backgroundColor: withOpacity(colors.chart, 0.08) },
        innerRing: { width: 124, height: 124, backgroundColor: withOpacity(colors.chart, 0.14) },
        core: { width: 80, height: 80, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.button },
    });
