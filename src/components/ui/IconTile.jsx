import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';

export default function IconTile({ icon, tone = 'primary', size = 40, isRound = false }) {
    const { tones } = useTheme();
    const { color, text, tint } = tones[tone];
    const shape = { width: size, height: size, borderRadius: isRound ? size / 2 : RADIUS.tile };

    return (
        <View style={[styles.tile, shape, { backgroundColor: tint }]} aria-hidden>
            <Ionicons name={icon} size={size / 2} color={tone === 'neutral' ? text : color} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});
