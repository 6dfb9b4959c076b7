import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme.js';
import { useBottomClearance } from '../../hooks/useBottomClearance.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import Backdrop from './Backdrop.jsx';
import ScreenHeader from './ScreenHeader.jsx';

/**
 * The frame of every screen: header, scrolling content, and a `footer` that stays above the keyboard.
 * Without `isScrollable`, `children` fill the space unpadded, for a list that scrolls by itself.
 */
export default function Screen({
    title,
    subtitle,
    isTab,
    backIcon,
    headerCenter,
    headerRight,
    hasHeader = true,
    hasBackdrop = false,
    isScrollable = true,
    footer,
    children,
}) {
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    const bottomClearance = useBottomClearance();
    const [footerHeight, setFooterHeight] = useState(0);
    const footerPadding = Math.max(bottomClearance - SPACING.sm, SPACING.lg);

    return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
            {hasBackdrop && <Backdrop />}
            {hasHeader && (
                <ScreenHeader
                    title={title}
                    subtitle={subtitle}
                    isTab={isTab}
                    backIcon={backIcon}
                    center={headerCenter}
                    right={headerRight}
                />
            )}
            {isScrollable ? (
                <KeyboardAwareScrollView
                    style={styles.body}
                    contentContainerStyle={[styles.content, { paddingBottom: footer ? SPACING.lg : bottomClearance }]}
                    bottomOffset={(footer ? footerHeight : 0) + SPACING.xxxl}
                    keyboardShouldPersistTaps="handled"
                >
                    {children}
                </KeyboardAwareScrollView>
            ) : (
                <View style={styles.body}>{children}</View>
            )}
            {Boolean(footer) && (
                <KeyboardStickyView offset={{ opened: footerPadding - SPACING.md }}>
                    <View
                        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                        style={[styles.footer, !hasBackdrop && styles.opaque, { paddingBottom: footerPadding }]}
                    >
                        {footer}
                    </View>
                </KeyboardStickyView>
            )}
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        screen: { flex: 1, backgroundColor: colors.background },
        body: { flex: 1 },
        content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
        footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
        opaque: { backgroundColor: colors.background },
    });
