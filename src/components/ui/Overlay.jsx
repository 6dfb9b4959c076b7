import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect } from 'react';
import { AccessibilityInfo, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useOverlays } from '../../context/OverlayContext.jsx';
import { useAndroidBack } from '../../hooks/useAndroidBack.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';

/**
 * Draws `children` over a scrim, above every screen, and announces `title` to a screen reader. The scrim, Android's
 * back button and VoiceOver's escape gesture call `onDismiss`.
 *
 * `children` commit one render after the caller. Keep a text input's value in a component inside them: a native
 * input that is rendered with a stale value reverts the typed text.
 */
export default function Overlay({ title, onDismiss, style, children }) {
    const overlays = useOverlays();
    const navigation = useContext(NavigationContext);
    const styles = useThemedStyles(createStyles);
    const id = useId();

    useAndroidBack(onDismiss);
    useEffect(() => Keyboard.dismiss(), []);
    useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

    useLayoutEffect(() => {
        const element = (
            <NavigationContext value={navigation}>
                <Animated.View entering={FadeIn.duration(150)} style={styles.scrim}>
                    <Pressable onPress={() => onDismiss()} style={styles.fill} aria-hidden />
                </Animated.View>
                <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
                    {/* An accessibility handler alone does not keep a view from being flattened. */}
                    <View collapsable={false} style={[styles.passThrough, style]} onAccessibilityEscape={onDismiss}>
                        {children}
                    </View>
                </KeyboardAvoidingView>
            </NavigationContext>
        );
        overlays.setSnapshot(new Map(overlays.getSnapshot()).set(id, element));
    });

    useLayoutEffect(
        () => () => {
            const remainingOverlays = new Map(overlays.getSnapshot());
            remainingOverlays.delete(id);
            overlays.setSnapshot(remainingOverlays);
        },
        [id, overlays],
    );

    return null;
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
        fill: { flex: 1 },
        passThrough: { flex: 1, pointerEvents: 'box-none' },
    });
