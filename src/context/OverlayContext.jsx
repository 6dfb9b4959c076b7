import { createContext, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useObservable } from '../hooks/useObservable.js';
import { createObservable } from '../utils/createObservable.js';

const OverlayContext = createContext(null);

/**
 * Draws sheets and dialogs above `children`. React Native's Modal is not used, because iOS drops a modal, a share
 * sheet or an image picker that is presented while another modal is open or closing.
 */
export function OverlayProvider({ children }) {
    const [overlays] = useState(() => createObservable(new Map()));
    const overlayEntries = [...useObservable(overlays)];

    // Without collapsable={false}, aria-hidden decides whether a view is flattened. Each change would then move the
    // native views inside it to another parent, and Android removes every screen of a stack that is detached.
    return (
        <OverlayContext value={overlays}>
            <View collapsable={false} style={styles.content} aria-hidden={overlayEntries.length > 0}>
                {children}
            </View>
            {overlayEntries.map(([id, element], index) => (
                <View
                    key={id}
                    collapsable={false}
                    style={StyleSheet.absoluteFill}
                    aria-hidden={index < overlayEntries.length - 1}
                >
                    {element}
                </View>
            ))}
        </OverlayContext>
    );
}

/** Returns the observable Map from overlay id to element. */
export function useOverlays() {
    return useContext(OverlayContext);
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
