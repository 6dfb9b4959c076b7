import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { AVATAR_GRADIENTS, FONTS } from '../../constants/theme.js';
import AppText from './AppText.jsx';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

function selectGradient(name) {
    const hash = [...name].reduce((total, character) => (total * 31 + character.codePointAt(0)) % 65521, 0);
    return AVATAR_GRADIENTS[hash % AVATAR_GRADIENTS.length];
}

/** The image at `imageUri`, or the initial of `name` on a gradient that depends on the name. */
export default function Avatar({ name, imageUri, size = 40 }) {
    const shape = { width: size, height: size, borderRadius: size / 2 };
    if (imageUri) {
        return <Image source={{ uri: imageUri }} style={shape} cachePolicy="memory" aria-hidden />;
    }

    const [initial = ''] = name.trim();
    return (
        <LinearGradient
            colors={selectGradient(name)}
            start={GRADIENT_START}
            end={GRADIENT_END}
            style={[styles.circle, shape]}
        >
            <AppText
                aria-hidden
                color="onButton"
                maxFontSizeMultiplier={1}
                style={[styles.initial, { fontSize: size * 0.42, lineHeight: size * 0.6 }]}
            >
                {initial.toUpperCase()}
            </AppText>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center' },
    initial: { fontFamily: FONTS.display },
});
