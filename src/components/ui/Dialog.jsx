import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import AppText from './AppText.jsx';
import Button from './Button.jsx';
import ButtonRow from './ButtonRow.jsx';
import IconTile from './IconTile.jsx';
import Overlay from './Overlay.jsx';
import OverlayScrollView from './OverlayScrollView.jsx';

/**
 * A confirmation, shown while mounted. `children` go between the message and the buttons. A null `cancelLabel` leaves
 * one button. `onDismiss` handles the scrim and Android's back button, and defaults to `onCancel`.
 */
export default function Dialog({
    icon = 'help-circle-outline',
    tone = 'primary',
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isBusy,
    onConfirm,
    onCancel,
    onDismiss = onCancel,
    children,
}) {
    const styles = useThemedStyles(createStyles);

    return (
        <Overlay title={title} onDismiss={onDismiss} style={styles.overlay}>
            <View role="dialog" aria-label={title} aria-modal style={styles.dialog}>
                <OverlayScrollView contentContainerStyle={styles.content}>
                    <View style={styles.text}>
                        <IconTile icon={icon} tone={tone} size={56} isRound />
                        <AppText variant="title" role="heading" align="center">
                            {title}
                        </AppText>
                        <AppText variant="secondary" align="center">
                            {message}
                        </AppText>
                    </View>
                    {children}
                    <ButtonRow>
                        {cancelLabel !== null && <Button label={cancelLabel} variant="secondary" onPress={onCancel} />}
                        <Button
                            label={confirmLabel}
                            variant={tone === 'danger' ? 'danger' : 'primary'}
                            isBusy={isBusy}
                            onPress={onConfirm}
                        />
                    </ButtonRow>
                </OverlayScrollView>
            </View>
        </Overlay>
    );
}

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        overlay: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
        dialog: {
            width: '100%',
            maxWidth: 360,
            maxHeight: '84%',
            borderRadius: RADIUS.feature,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.card,
            boxShadow: shadows.floating,
        },
        content: { gap: SPACING.lg, padding: SPACING.xl, paddingTop: SPACING.xxl },
        text: { alignItems: 'center', gap: SPACING.sm },
    });
