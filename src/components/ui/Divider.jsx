import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';

export default function Divider() {
    const styles = useThemedStyles(createStyles);

    return <View style={styles.divider} />;
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        divider: { height: 1, backgroundColor: colors.border },
    });
