import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

export default function BrandMark() {
    return (
        <View style={styles.mark}>
            <Icon name="paw" size={15} color="link" />
            <AppText variant="heading" color="link" maxFontSizeMultiplier={1} style={styles.name}>
                Trotwell
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 1 },
    name: { fontSize: 14 },
});
