import { StyleSheet, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import AppText from './AppText.jsx';
import IconButton from './IconButton.jsx';
import Overlay from './Overlay.jsx';
import OverlayScrollView from './OverlayScrollView.jsx';

/** A sheet, shown while mounted. `children` scroll, and `footer` stays under them. */
export default function BottomSheet({ title, subtitle, onClose, footer, children }) {
    const styles = useThemedStyles(createStyles);

    return (
        <Overlay title={title} onDismiss={onClose} style={styles.overlay}>
            <Animated.View
                entering={SlideInDown.duration(220)}
                role="dialog"
                aria-label={title}
                aria-modal
                style={styles.sheet}
            >
                <View style={styles.header}>
                    <View style={styles.titles}>
                        <AppText variant="title" role="heading" numberOfLines={2}>
                            {title}
                        </AppText>
                        {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
                    </View>
                    <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
                </View>
                <OverlayScrollView contentContainerStyle={styles.content}>{children}</OverlayScrollView>
                {Boolean(footer) && <View style={styles.content}>{footer}</View>}
                <BottomInset />
            </Animated.View>
        </Overlay>
    );
}

// A component of its own, so that it reads the window's inset in the overlay layer and not that of the opening screen.
function BottomInset() {
    return <View style={{ height: Math.max(useSafeAreaInsets().bottom, SPACING.sm) }} />;
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        overlay: { justifyContent: 'flex-end' },
        sheet: {
            maxHeight: '88%',
            borderTopLeftRadius: RADIUS.feature,
            borderTopRightRadius: RADIUS.feature,
            backgroundColor: colors.card,
        },
        header: {
            flexDirection: 'row',
            alignItems: 'center',
            paddingTop: SPACING.md,
            paddingBottom: SPACING.xs,
            paddingLeft: SPACING.xl,
            paddingRight: SPACING.sm,
        },
        titles: { flex: 1 },
        content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
    });
