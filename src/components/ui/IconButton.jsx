import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/theme.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

export default function IconButton({ icon, label, color = 'text', size = 24, isDisabled, onPress, style }) {
    return (
        <Touchable label={label} isDisabled={isDisabled} onPress={onPress} style={[styles.button, style]}>
            <Icon name={icon} size={size} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
