import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FONTS } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { extractCode } from '../../domain/sharing/typedCodeSchema.js';
import { useAction } from '../../hooks/useAction.js';
import Input from '../form/Input.jsx';
import TextButton from '../ui/TextButton.jsx';

/** A form field for a code, typed or pasted. Validate it with `typedCodeSchema`. */
export default function CodeField({ control, name, ...inputProps }) {
    const { clipboard } = useAdapters();
    const { field, fieldState } = useController({ control, name });
    const { ref, value, onChange, onBlur } = field;

    const changeText = (text) => onChange(extractCode(text));
    const [pasteCode] = useAction(async () => changeText((await clipboard.read()).trim()));

    return (
        <Input
            ref={ref}
            value={value}
            onChangeText={changeText}
            onBlur={onBlur}
            error={fieldState.error?.message}
            placeholder="ABC-234"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            returnKeyType="go"
            maxFontSizeMultiplier={1.1}
            inputStyle={styles.input}
            trailing={<TextButton label="Paste" accessibilityLabel="Paste code" onPress={pasteCode} />}
            {...inputProps}
        />
    );
}

const styles = StyleSheet.create({
    input: { minHeight: 60, fontFamily: FONTS.heading, fontSize: 22, letterSpacing: 2 },
});
