import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import AppText from './AppText.jsx';
import IconButton from './IconButton.jsx';

/** A tab's large title (`isTab`), or a back button with a title and subtitle. `center` replaces the titles. */
export default function ScreenHeader({ title, subtitle, isTab = false, backIcon = 'chevron-back', center, right }) {
    const navigation = useNavigation();

    return (
        <View style={styles.header}>
            {!isTab && (
                <IconButton icon={backIcon} label="Back" onPress={() => navigation.goBack()} style={styles.back} />
            )}
            {center ? (
                <View style={styles.center}>{center}</View>
            ) : (
                <View style={styles.titles}>
                    <AppText
                        variant={isTab ? 'display' : 'title'}
                        role="heading"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}
                    >
                        {title}
                    </AppText>
                    {Boolean(subtitle) && (
                        <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.3}>
                            {subtitle}
                        </AppText>
                    )}
                </View>
            )}
            {Boolean(right) && <View style={styles.right}>{right}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
    back: { marginLeft: -SPACING.md },
    titles: { flex: 1 },
    center: { flex: 1, alignItems: 'center' },
    right: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginLeft: SPACING.sm },
});
