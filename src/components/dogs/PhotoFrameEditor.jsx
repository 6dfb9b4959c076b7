import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { createCenteredFrame, getCropRect, panFrame, zoomFrame } from '../../domain/dog/photoFrame.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import AppText from '../ui/AppText.jsx';
import Button from '../ui/Button.jsx';
import ButtonRow from '../ui/ButtonRow.jsx';
import IconButton from '../ui/IconButton.jsx';
import PhotoViewport from './PhotoViewport.jsx';

// The titles, the toolbar and the stacked buttons at the largest text size.
const CONTROLS_HEIGHT = 304;
const PAN_STEP = 0.1;
const ZOOM_STEP = 1.25;

// The gestures' equivalents, for one finger, a switch control or a screen reader.
const ADJUSTMENTS = [
    { icon: 'remove', label: 'Zoom out', adjust: (image, frame) => zoomFrame(image, frame, 1 / ZOOM_STEP, 0, 0) },
    { icon: 'add', label: 'Zoom in', adjust: (image, frame) => zoomFrame(image, frame, ZOOM_STEP, 0, 0) },
    { icon: 'arrow-back', label: 'Move photo left', adjust: (image, frame) => panFrame(image, frame, -PAN_STEP, 0) },
    { icon: 'arrow-up', label: 'Move photo up', adjust: (image, frame) => panFrame(image, frame, 0, -PAN_STEP) },
    { icon: 'arrow-down', label: 'Move photo down', adjust: (image, frame) => panFrame(image, frame, 0, PAN_STEP) },
    { icon: 'arrow-forward', label: 'Move photo right', adjust: (image, frame) => panFrame(image, frame, PAN_STEP, 0) },
];

/** Fills the window. `onConfirm` receives the framed square in the pixels of `image`. */
export default function PhotoFrameEditor({ image, isSaving, onConfirm, onCancel }) {
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const frame = useSharedValue(createCenteredFrame(image));
    const viewportSize = Math.min(width - 2 * SPACING.lg, height - insets.top - insets.bottom - CONTROLS_HEIGHT);
    const safePadding = { paddingTop: insets.top + SPACING.lg, paddingBottom: insets.bottom + SPACING.lg };

    return (
        <View role="dialog" aria-label="Frame the photo" aria-modal style={[styles.editor, safePadding]}>
            <View>
                <AppText variant="title" role="heading" align="center" maxFontSizeMultiplier={1.3}>
                    Frame the photo
                </AppText>
                <AppText variant="secondary" align="center" maxFontSizeMultiplier={1.3}>
                    Drag to move, pinch to zoom
                </AppText>
            </View>
            <View style={styles.stage}>
                <PhotoViewport image={image} frame={frame} size={viewportSize} />
                <View style={styles.toolbar}>
                    {ADJUSTMENTS.map(({ icon, label, adjust }) => (
                        <IconButton
                            key={icon}
                            icon={icon}
                            label={label}
                            size={20}
                            onPress={() => frame.set(adjust(image, frame.get()))}
                        />
                    ))}
                </View>
            </View>
            <ButtonRow>
                <Button label="Cancel" variant="secondary" isDisabled={isSaving} onPress={onCancel} />
                <Button
                    label="Use photo"
                    isBusy={isSaving}
                    onPress={() => onConfirm(getCropRect(image, frame.get()))}
                />
            </ButtonRow>
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        editor: { flex: 1, paddingHorizontal: SPACING.lg, backgroundColor: colors.background },
        stage: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
        toolbar: {
            flexDirection: 'row',
            paddingHorizontal: SPACING.sm,
            borderRadius: RADIUS.pill,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.card,
        },
    });
