import { useEffect } from 'react';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext.jsx';
import { getArcLength, getArcPath } from './gaugeGeometry.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const RADIUS = 149;
const STROKE_WIDTH = 21;
const GLOW_WIDTH = 33;
const ARC_LENGTH = getArcLength(RADIUS);
const ARC = { d: getArcPath(0, 1, RADIUS), strokeLinecap: 'round', fill: 'none' };
const DASH_ARRAY = [ARC_LENGTH, 2 * ARC_LENGTH];
// withTiming jumps to its target when the system's Reduce Motion setting is on.
const TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };

/** The gauge's track, filled to `fraction`, from 0 to 1, in the colour of `tone`. */
export default function GaugeArc({ fraction, tone }) {
    const { colors, tones } = useTheme();
    const animatedFraction = useSharedValue(fraction);

    useEffect(() => {
        animatedFraction.set(withTiming(fraction, TIMING));
    }, [animatedFraction, fraction]);

    const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: ARC_LENGTH * (1 - animatedFraction.get()) }));
    const filledArc = { ...ARC, strokeDasharray: DASH_ARRAY, animatedProps };

    return (
        <>
            <Path {...ARC} stroke={colors.track} strokeWidth={STROKE_WIDTH} />
            {fraction > 0 && <AnimatedPath {...filledArc} stroke={tones[tone].tint} strokeWidth={GLOW_WIDTH} />}
            <AnimatedPath {...filledArc} stroke={tones[tone].color} strokeWidth={STROKE_WIDTH} />
        </>
    );
}
