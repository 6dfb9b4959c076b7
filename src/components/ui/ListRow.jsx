import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import IconTile from './IconTile.jsx';
import Touchable from './Touchable.jsx';

/**
 * A row with an icon tile or a `leading` element, two lines of text, and a `trailing` element.
 * With `onPress` it is a button, and `trailing` defaults to a chevron. `children` go under the text.
 */
export default function ListRow({
    title,
    subtitle,
    icon,
    tone,
    titleColor,
    leading,
    trailing,
    onPress,
    label = [title, subtitle].filter(Boolean).join(', '),
    children,
    ...touchableProps
}) {
    const content = (
        <>
            {icon ? <IconTile icon={icon} tone={tone} /> : leading}
            <View style={styles.text}>
                <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
                    {title}
                </AppText>
                {Boolean(subtitle) && (
                    <AppText variant="secondary" style={styles.subtitle}>
                        {subtitle}
                    </AppText>
                )}
                {children}
            </View>
            {trailing === undefined && onPress ? (
                <Icon name="chevron-forward" size={18} color="secondaryText" />
            ) : (
                trailing
            )}
        </>
    );

    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable label={label} onPress={onPress} style={styles.row} {...touchableProps}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
    text: { flex: 1, gap: 1 },
    subtitle: { fontSize: 13, lineHeight: 18 },
});
