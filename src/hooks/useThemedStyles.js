import { useTheme } from '../context/ThemeContext.jsx';

const stylesByFactory = new WeakMap();

/** Returns `createStyles(theme)`, computed once per theme for all instances of a component. */
export function useThemedStyles(createStyles) {
    const theme = useTheme();
    return getThemedStyles(createStyles, theme);
}

function getThemedStyles(createStyles, theme) {
    if (!stylesByFactory.has(createStyles)) {
        stylesByFactory.set(createStyles, new Map());
    }
    const stylesByTheme = stylesByFactory.get(createStyles);
    if (!stylesByTheme.has(theme)) {
        stylesByTheme.set(theme, createStyles(theme));
    }
    return stylesByTheme.get(theme);
}
