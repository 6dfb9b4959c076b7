export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADIUS = { input: 10, tile: 12, button: 14, card: 16, feature: 24, pill: 999 };

export const MIN_TARGET_SIZE = 44;

export const FONTS = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semiBold: 'Inter_600SemiBold',
    heading: 'Montserrat_700Bold',
    display: 'Montserrat_800ExtraBold',
};

/** Gradient pairs behind a white initial. */
export const AVATAR_GRADIENTS = [
    ['#a16207', '#bf8420'],
    ['#6d28d9', '#9061f0'],
    ['#475569', '#6b7b92'],
    ['#3f6f0c', '#62902c'],
    ['#c2410c', '#dc6428'],
    ['#1d4ed8', '#4679ea'],
    ['#be185d', '#d6457f'],
    ['#0e7490', '#2f8ba6'],
];

/** Appends `opacity`, from 0 to 1, to a #rrggbb colour. */
export function withOpacity(hexColor, opacity) {
    const alpha = Math.round(opacity * 255);
    return hexColor + alpha.toString(16).padStart(2, '0');
}

/** `color` is for graphics, `tint` is a background, and `text` keeps a contrast of 4.5 on that background. */
function createTone(color, text) {
    return { color, text, tint: withOpacity(color, 0.12), border: withOpacity(color, 0.35) };
}

function createTones({ blueText, greenText, amberText, redText, greyText }) {
    const primary = createTone('#3b82f6', blueText);
    const success = createTone('#10b981', greenText);
    const warning = createTone('#f59e0b', amberText);
    const neutral = createTone('#94a3b8', greyText);
    const danger = createTone('#ef4444', redText);
    return { primary, success, warning, danger, neutral, walk: success, trot: primary, run: warning, rest: neutral };
}

const COMMON_COLORS = {
    button: '#2563eb',
    dangerButton: '#dc2626',
    onButton: '#ffffff',
    chart: '#3b82f6',
    accent: '#f59e0b',
    gold: '#f59e0b',
    silver: '#94a3b8',
    bronze: '#c2633f',
};

export const LIGHT_THEME = {
    isDark: false,
    colors: {
        ...COMMON_COLORS,
        background: '#f5f7fb',
        card: '#ffffff',
        input: '#e8edf5',
        track: '#dfe6f1',
        text: '#111827',
        secondaryText: '#4b5563',
        placeholder: '#5f6876',
        border: '#e5e7eb',
        featureBorder: '#d3e2fb',
        link: '#2563eb',
        danger: '#dc2626',
        scrim: '#0f172a80',
    },
    tones: createTones({
        blueText: '#1d4ed8',
        greenText: '#046c4e',
        amberText: '#a14a08',
        redText: '#b91c1c',
        greyText: '#4b5563',
    }),
    shadows: {
        card: '0 2px 8px #0f172a0d',
        floating: '0 8px 24px #0f172a24',
        button: '0 6px 14px #2563eb40',
    },
};

export const DARK_THEME = {
    isDark: true,
    colors: {
        ...COMMON_COLORS,
        background: '#0f172a',
        card: '#192134',
        input: '#273149',
        track: '#273149',
        text: '#f1f5f9',
        secondaryText: '#94a3b8',
        placeholder: '#94a3b8',
        border: '#ffffff1f',
        featureBorder: '#3b82f63d',
        link: '#60a5fa',
        danger: '#f87171',
        scrim: '#020617b3',
    },
    tones: createTones({
        blueText: '#60a5fa',
        greenText: '#34d399',
        amberText: '#fbbf24',
        redText: '#f87171',
        greyText: '#a3b0c2',
    }),
    shadows: {
        card: '0 2px 8px #00000026',
        floating: '0 8px 24px #00000066',
        button: '0 6px 14px #2563eb40',
    },
};
