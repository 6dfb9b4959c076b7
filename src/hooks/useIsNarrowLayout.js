import { useWindowDimensions } from 'react-native';

/** Returns true when the window is narrower than `minWidth` points, measured relative to the text size. */
export function useIsNarrowLayout(minWidth = 300) {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < minWidth;
}
