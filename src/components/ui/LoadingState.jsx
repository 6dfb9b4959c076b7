import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import AppText from './AppText.jsx';

export default function LoadingState({ message = 'Loading…' }) {
    const { colors } = useTheme();

    return (
        <View style={styles.container} aria-busy>
            <ActivityIndicator size="large" color={colors.link} aria-hidden />
            <AppText variant="secondary" align="center">
                {message}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.xxxl },
});
