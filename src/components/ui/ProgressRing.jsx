import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext.jsx';

const FILL_DURATION_MILLIS = 600;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring filled clockwise to `progress`, from 0 to 1, around `children`. `label` is its spoken summary. */
export default function ProgressRing({ progress, label, size = 112, strokeWidth = 12, tone = 'primary', children }) {
    const { colors, tones } = useTheme();
    const clampedProgress = Math.min(1, Math.max(0, progress));
    const animatedProgress = useSharedValue(0);
    const radius = (size - strokeWidth) / 2;
    const circumference = 2 * Math.PI * radius;
    const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

    useEffect(() => {
        // withTiming jumps to its target when the system's Reduce Motion setting is on.
        animatedProgress.set(withTiming(clampedProgress, { duration: FILL_DURATION_MILLIS }));
    }, [animatedProgress, clampedProgress]);

    const animatedProps = useAnimatedProps(() => ({
        strokeDashoffset: circumference * (1 - animatedProgress.get()),
    }));

    return (
        <View
            accessible={Boolean(label)}
            role={label && 'img'}
            aria-label={label}
            style={[styles.ring, { width: size, height: size }]}
        >
            <View style={styles.arcs}>
                <Svg width={size} height={size}>
                    <Circle {...circle} stroke={colors.track} />
                    {clampedProgress > 0 && (
                        <AnimatedCircle
                            {...circle}
                            stroke={tones[tone].color}
                            strokeLinecap="round"
                            strokeDasharray={[circumference, circumference]}
                            animatedProps={animatedProps}
                        />
                    )}
                </Svg>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center' },
    arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
