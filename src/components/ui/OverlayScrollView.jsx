import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

const FIELD_LABEL_CLEARANCE = 48;

/** The scrolling body of a sheet or dialog. The keyboard shrinks it, so it then scrolls to the focused input. */
export default function OverlayScrollView({ contentContainerStyle, children }) {
    const scrollViewRef = useRef(null);

    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', () => {
            const scrollView = scrollViewRef.current;
            TextInput.State.currentlyFocusedInput()?.measureLayout(scrollView.getInnerViewRef(), (_left, top) =>
                scrollView.scrollTo({ y: Math.max(0, top - FIELD_LABEL_CLEARANCE) }),
            );
        });
        return () => subscription.remove();
    }, []);

    return (
        <ScrollView
            ref={scrollViewRef}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentContainerStyle}
        >
            {children}
        </ScrollView>
    );
}
