import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import IconButton from '../ui/IconButton.jsx';
import TextField from './TextField.jsx';

export default function PasswordField({ label = 'Password', isNew = false, ...fieldProps }) {
    const [isVisible, setIsVisible] = useState(false);

    return (
        <TextField
            label={label}
            icon="lock-closed-outline"
            secureTextEntry={!isVisible}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            autoCapitalize="none"
            autoCorrect={false}
            trailing={
                <IconButton
                    icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                    label={`${isVisible ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
                    size={20}
                    color="secondaryText"
                    onPress={() => setIsVisible(!isVisible)}
                    style={styles.toggle}
                />
            }
            {...fieldProps}
        />
    );
}

const styles = StyleSheet.create({
    toggle: { marginRight: -SPACING.md },
});
