import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import Banner from '../ui/Banner.jsx';
import TextButton from '../ui/TextButton.jsx';

/** A banner that opens the system's `settingsPage`, and with `onAskAgain` also offers the prompt again. */
export default function SettingsBanner({ settingsPage, onAskAgain, ...bannerProps }) {
    const { systemSettings } = useAdapters();
    const [openSettings] = useAction(
        () => systemSettings.open(settingsPage),
        () => 'The settings didn’t open. Open them from your home screen.',
    );

    return (
        <Banner {...bannerProps}>
            <View style={styles.actions}>
                <TextButton label="Open settings" onPress={openSettings} />
                {onAskAgain && <TextButton label="Ask again" onPress={onAskAgain} />}
            </View>
        </Banner>
    );
}

const styles = StyleSheet.create({
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: SPACING.xxl,
        marginTop: -SPACING.xs,
        marginBottom: -SPACING.sm,
    },
});
