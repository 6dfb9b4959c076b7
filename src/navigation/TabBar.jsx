import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LiveSessionBar from '../components/live/LiveSessionBar.jsx';
import AppText from '../components/ui/AppText.jsx';
import Icon from '../components/ui/Icon.jsx';
import Touchable from '../components/ui/Touchable.jsx';
import { RADIUS, SPACING, withOpacity } from '../constants/theme.js';
import { useAdapters } from '../context/AdaptersContext.jsx';
import { useTheme } from '../context/ThemeContext.jsx';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { tabRoutes } from './tabRoutes.js';

// VoiceOver has no tab role, and derives "tab, 1 of 4" from this role on the native parent view.
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

// Content that scrolls under the bar has faded out before it reaches the gap below it.
const FADE_LOCATIONS = [0, 0.6];

export default function TabBar({ state, navigation }) {
    const { haptics } = useAdapters();
    const reportHeight = useContext(BottomTabBarHeightCallbackContext);
    const isFocused = useIsFocused();
    const insets = useSafeAreaInsets();
    const styles = useThemedStyles(createStyles);
    const { background } = useTheme().colors;
    const fadeColors = [withOpacity(background, 0), background];

    function selectTab(index) {
        const route = state.routes[index];
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (index !== state.index) {
            haptics.play('selection');
            navigation.navigate(route.name);
        }
    }

    return (
        <View
            onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
            style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
        >
            <LinearGradient colors={fadeColors} locations={FADE_LOCATIONS} style={styles.fade} />
            {isFocused && <LiveSessionBar />}
            <View accessibilityRole={TAB_BAR_ROLE} collapsable={false} style={styles.bar}>
                {tabRoutes.map(({ name, icon }, index) => {
                    const isSelected = index === state.index;
                    const color = isSelected ? 'link' : 'secondaryText';
                    return (
                        <Touchable
                            key={name}
                            role="tab"
                            label={name}
                            aria-selected={isSelected}
                            onPress={() => selectTab(index)}
                            style={styles.tab}
                        >
                            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
                            <AppText
                                variant="captionStrong"
                                color={color}
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.15}
                                style={styles.label}
                            >
                                {name}
                            </AppText>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

const createStyles = ({ colors, shadows }) =>
    StyleSheet.create({
        container: {
            position: 'absolute',
            left: SPACING.md,
            right: SPACING.md,
            bottom: 0,
            gap: SPACING.sm,
            pointerEvents: 'box-none',
        },
        fade: { position: 'absolute', top: 0, bottom: 0, left: -SPACING.md, right: -SPACING.md, pointerEvents: 'none' },
        bar: {
            height: 64,
            flexDirection: 'row',
            paddingHorizontal: SPACING.sm,
            borderRadius: RADIUS.feature,
            borderWidth: 1,
            borderColor: colors.featureBorder,
            backgroundColor: colors.card,
            boxShadow: shadows.floating,
        },
        tab: { flexGrow: 1, minWidth: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
        label: { fontSize: 11, lineHeight: 15 },
    });
