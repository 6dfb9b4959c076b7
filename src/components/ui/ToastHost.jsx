import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useObservable } from '../../hooks/useObservable.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

const ICON_BY_TONE = {
    success: 'checkmark-circle',
    primary: 'information-circle',
    warning: 'warning',
    danger: 'alert-circle',
};
const SUCCESS_DURATION_MILLIS = 3000;
const DEFAULT_DURATION_MILLIS = 6000;

/** Shows the toast that `useToast().showToast` requested. */
export default function ToastHost() {
    const { clock } = useAdapters();
    const { current, hideToast } = useToast();
    const toast = useObservable(current);
    const insets = useSafeAreaInsets();
    const styles = useThemedStyles(createStyles);

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        return clock.setTimer(hideToast, toast.tone === 'success' ? SUCCESS_DURATION_MILLIS : DEFAULT_DURATION_MILLIS);
    }, [clock, hideToast, toast]);

    if (!toast) {
        return null;
    }
    return (
        <Animated.View entering={FadeInUp.duration(200)} style={[styles.container, { top: insets.top + SPACING.sm }]}>
            <Touchable role="alert" label={toast.message} onPress={hideToast} style={styles.toast}>
                <Icon name={ICON_BY_TONE[toast.tone]} size={22} tone={toast.tone} />
                <AppText variant="label" style={styles.message}>
                    {toast.message}
                </AppText>
            </Touchable>
        </Animated.View>
    );
}

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
        toast: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.md,
            padding: SPACING.lg,
            borderRadius: RADIUS.card,
            borderWidth: 1,
            borderColor: colors.featureBorder,
            backgroundColor: colors.card,
            boxShadow: shadows.floating,
        },
        message: { flex: 1 },
    });
