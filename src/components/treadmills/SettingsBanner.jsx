import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import Banner from '../ui/Banner.jsx';
import TextButton from '../ui/TextButton.jsx';

/** A banner that opens the system's `settingsPage`, and with `onAllow` also offers the system's prompt. */
export default function SettingsBanner({ settingsPage, onAllow, ...bannerProps }) {
    const { systemSettings } = useAdapters();
    const [openSettings] = useAction(
        () => systemSettings.open(settingsPage),
        () => 'The settings didn’t open. Open them from your home screen.',
    );

    return (
        <Banner {...bannerProps}>
            <View style={styles.actions}>
                {onAllow && <TextButton label="Allow" onPress={onAllow} />}
                <TextButton label="Open settings" onPress={openSettings} />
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
