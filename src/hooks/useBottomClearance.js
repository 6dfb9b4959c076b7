import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme.js';

/** Returns the bottom padding that keeps scrolled content clear of the floating tab bar or the home indicator. */
export function useBottomClearance() {
    const tabBarHeight = useContext(BottomTabBarHeightContext);
    const insets = useSafeAreaInsets();

    return (tabBarHeight ?? insets.bottom) + SPACING.lg;
}
