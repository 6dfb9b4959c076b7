import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext.jsx';

/** A blue glow from the top left and an amber one from the bottom right. */
export default function Backdrop() {
    const { colors, isDark } = useTheme();
    const id = useId();
    const glows = [
        { id: `${id}blue`, color: colors.chart, center: '0%', opacity: isDark ? 0.26 : 0.17 },
        { id: `${id}amber`, color: colors.accent, center: '100%', opacity: isDark ? 0.15 : 0.13 },
    ];

    return (
        <View style={styles.backdrop} aria-hidden>
            <Svg width="100%" height="100%">
                <Defs>
                    {glows.map((glow) => (
                        <RadialGradient
                            key={glow.id}
                            id={glow.id}
                            cx={glow.center}
                            cy={glow.center}
                            fx={glow.center}
                            fy={glow.center}
                            r="62%"
                        >
                            <Stop offset="0" stopColor={glow.color} stopOpacity={glow.opacity} />
                            <Stop offset="1" stopColor={glow.color} stopOpacity={0} />
                        </RadialGradient>
                    ))}
                </Defs>
                {glows.map((glow) => (
                    <Rect key={glow.id} width="100%" height="100%" fill={`url(#${glow.id})`} />
                ))}
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
