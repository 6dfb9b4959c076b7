import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import Input from '../form/Input.jsx';
import IconButton from '../ui/IconButton.jsx';

export default function DogSearchInput({ query, onChange }) {
    const clearButton = (
        <IconButton
            icon="close-circle"
            label="Clear search"
            size={20}
            color="secondaryText"
            onPress={() => onChange('')}
            style={styles.clear}
        />
    );

    return (
        <Input
            accessibilityLabel="Search dogs"
            placeholder="Search by name or breed"
            icon="search"
            value={query}
            onChangeText={onChange}
            autoCorrect={false}
            autoCapitalize="none"
            returnKeyType="search"
            trailing={query !== '' && clearButton}
        />
    );
}

const styles = StyleSheet.create({
    clear: { marginRight: -SPACING.md },
});
