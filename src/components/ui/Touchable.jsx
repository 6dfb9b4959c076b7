import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export default function Touchable({ label, role = 'button', isDisabled = false, onPress, style, ...pressableProps }) {
    if (!label) {
        throw new Error('Touchable requires a non-empty label');
    }

    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
    disabled: { opacity: 0.45 },
});
