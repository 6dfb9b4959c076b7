import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useOverlays } from '../../context/OverlayContext.jsx';
import { useAndroidBack } from '../../hooks/useAndroidBack.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';

/** Draws `children` over a scrim, above every screen. The scrim and Android's back button call `onDismiss`. */
export default function Overlay({ onDismiss, style, children }) {
    const overlays = useOverlays();
    const navigation = useContext(NavigationContext);
    const styles = useThemedStyles(createStyles);
    const id = useId();

    useAndroidBack(onDismiss);
    useEffect(() => Keyboard.dismiss(), []);

    useLayoutEffect(() => {
        const element = (
            <NavigationContext value={navigation}>
                <Animated.View entering={FadeIn.duration(150)} style={styles.scrim}>
                    <Pressable onPress={() => onDismiss()} style={styles.fill} aria-hidden />
                </Animated.View>
                <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
                    <View style={[styles.passThrough, style]} onAccessibilityEscape={onDismiss}>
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
