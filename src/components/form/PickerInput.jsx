import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme.js';
import AppText from '../ui/AppText.jsx';
import Icon from '../ui/Icon.jsx';
import IconButton from '../ui/IconButton.jsx';
import Touchable from '../ui/Touchable.jsx';
import FieldFrame from './FieldFrame.jsx';
import InputBox from './InputBox.jsx';

/** A field that shows `valueText` and opens a picker. With `onClear`, a chosen value can be removed. */
export default function PickerInput({ label, valueText, placeholder, icon, hint, error, onPress, onClear }) {
    const isClearable = Boolean(onClear && valueText);

    return (
        <FieldFrame label={label} hint={hint} error={error}>
            <View style={styles.container}>
                <Touchable label={`${label}, ${valueText || placeholder}`} onPress={onPress}>
                    <InputBox icon={icon} hasError={Boolean(error)}>
                        <AppText
                            color={valueText ? 'text' : 'placeholder'}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.6}
                            style={styles.value}
                        >
                            {valueText || placeholder}
                        </AppText>
                        {isClearable ? (
                            <View style={styles.clearSpace} />
                        ) : (
                            <Icon name="chevron-down" size={18} color="secondaryText" />
                        )}
                    </InputBox>
                </Touchable>
                {isClearable && (
                    <IconButton
                        icon="close-circle"
                        label={`Clear ${label.toLowerCase()}`}
                        size={20}
                        color="secondaryText"
                        onPress={onClear}
                        style={styles.clear}
                    />
                )}
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    container: { justifyContent: 'center' },
    value: { flex: 1 },
    clearSpace: { width: MIN_TARGET_SIZE - SPACING.lg },
    clear: { position: 'absolute', right: 2 },
});
