import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';

import { FONTS } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';

/** The whole belt from the side, with its mark and the direction of one lap. */
export default function BeltDrawing() {
    const { colors, tones } = useTheme();
    const rollerStyle = { cy: 70, r: 22, fill: tones.primary.tint, stroke: tones.primary.border, strokeWidth: 2 };

    return (
        <View
            accessible
            role="img"
            aria-label="The belt, with a mark on top. One lap brings the mark back."
            style={styles.drawing}
        >
            <Svg width="100%" height="100%" viewBox="0 0 320 120">
                <Rect
                    x={22}
                    y={40}
                    width={276}
                    height={60}
                    rx={30}
                    stroke={tones.neutral.color}
                    strokeWidth={7}
                    strokeDasharray="14 4"
                    fill="none"
                />
                <Circle cx={52} {...rollerStyle} />
                <Circle cx={268} {...rollerStyle} />
                <Path
                    d="M 176 27 H 268 A 43 43 0 0 1 268 113 H 52 A 43 43 0 0 1 52 27 H 142 M 135 21 L 142 27 L 135 33"
                    stroke={colors.link}
                    strokeWidth={2.5}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                    fill="none"
                />
                <Rect x={154} y={29} width={12} height={20} rx={3} fill={colors.accent} />
                <SvgText
                    x={160}
                    y={16}
                    textAnchor="middle"
                    fontFamily={FONTS.medium}
                    fontSize={12}
                    fill={colors.secondaryText}
                >
                    Mark
                </SvgText>
                <SvgText
                    x={160}
                    y={77}
                    textAnchor="middle"
                    fontFamily={FONTS.semiBold}
                    fontSize={14}
                    fill={colors.link}
                >
                    One lap
                </SvgText>
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    drawing: { height: 120 },
});
