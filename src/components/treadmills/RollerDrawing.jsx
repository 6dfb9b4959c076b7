import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { FONTS } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';

const DESCRIPTIONS = {
    diameter: 'The end of the roller that carries the sensor. Measure straight across it, through the centre.',
    circumference: 'The end of the roller that carries the sensor. Measure once around it with a tape.',
};

/** The treadmill's end from the side, with the measured `dimension` marked on the roller. */
export default function RollerDrawing({ dimension }) {
    const { colors, tones } = useTheme();
    const labelStyle = { fontFamily: FONTS.medium, fontSize: 12, fill: colors.secondaryText };
    const markStyle = {
        stroke: colors.link,
        strokeWidth: 3,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
        fill: 'none',
    };
    const beltPath = 'M 316 12 H 70 A 54 54 0 0 0 70 120 H 316';

    return (
        <View accessible role="img" aria-label={DESCRIPTIONS[dimension]} style={styles.drawing}>
            <Svg width="100%" height="100%" viewBox="0 0 320 132">
                <Path d={beltPath} stroke={tones.neutral.color} strokeWidth={8} strokeDasharray="15 4" fill="none" />
                <Circle
                    cx={70}
                    cy={66}
                    r={45}
                    fill={tones.primary.tint}
                    stroke={tones.primary.border}
                    strokeWidth={2}
                />
                <Circle cx={70} cy={66} r={6} fill={tones.neutral.color} />
                <Rect x={57} y={82} width={26} height={15} rx={6} fill={colors.accent} />
                {dimension === 'diameter' ? (
                    <Path d="M 27 66 H 113 M 35 59 L 27 66 L 35 73 M 105 59 L 113 66 L 105 73" {...markStyle} />
                ) : (
                    <Path d="M 113.5 77.6 A 45 45 0 1 1 115 66 M 107 58 L 115 66 L 121.5 57" {...markStyle} />
                )}
                <G stroke={tones.neutral.color} strokeWidth={1} strokeDasharray="2 3">
                    <Line x1={126} y1={66} x2={146} y2={66} />
                    <Line x1={86} y1={92} x2={146} y2={92} />
                    <Line x1={156} y1={18} x2={156} y2={27} />
                </G>
                <SvgText x={152} y={41} {...labelStyle}>
                    Belt
                </SvgText>
                <SvgText x={152} y={71} fontFamily={FONTS.semiBold} fontSize={14} fill={colors.link}>
                    {dimension === 'diameter' ? 'Across the roller' : 'Around the roller'}
                </SvgText>
                <SvgText x={152} y={96} {...labelStyle}>
                    Sensor
                </SvgText>
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    drawing: { height: 132 },
});
