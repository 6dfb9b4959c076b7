import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useShareAsImage } from '../../hooks/useShareAsImage.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import AppText from '../ui/AppText.jsx';
import BottomSheet from '../ui/BottomSheet.jsx';
import BrandMark from '../ui/BrandMark.jsx';
import Button from '../ui/Button.jsx';
import IconButton from '../ui/IconButton.jsx';

/** A header button that previews `children` under `title` and the app's name, and shares that preview as an image. */
export default function ShareImageButton({ title, subtitle, kind, leading, children }) {
    const styles = useThemedStyles(createStyles);
    const [isPreviewOpen, setIsPreviewOpen] = useState(false);
    const { viewRef, shareImage, isSharing } = useShareAsImage({ title, kind });

    return (
        <>
            <IconButton icon="share-outline" label="Share as image" onPress={() => setIsPreviewOpen(true)} />
            {isPreviewOpen && (
                <BottomSheet
                    title="Share as image"
                    onClose={() => setIsPreviewOpen(false)}
                    footer={<Button label="Share image" icon="share-outline" isBusy={isSharing} onPress={shareImage} />}
                >
                    <View style={styles.frame}>
                        {/* Android cannot capture a view that the renderer has flattened away. */}
                        <View ref={viewRef} collapsable={false} style={styles.image}>
                            <View style={styles.header}>
                                {leading}
                                <View style={styles.titles}>
                                    <AppText variant="title" numberOfLines={2}>
                                        {title}
                                    </AppText>
                                    {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
                                </View>
                                <BrandMark />
                            </View>
                            {children}
                        </View>
                    </View>
                </BottomSheet>
            )}
        </>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        frame: {
            marginHorizontal: -SPACING.md,
            borderRadius: RADIUS.card,
            borderWidth: 1,
            borderColor: colors.border,
            overflow: 'hidden',
            pointerEvents: 'none',
        },
        image: { gap: SPACING.md, padding: SPACING.md, backgroundColor: colors.background },
        header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.xs },
        titles: { flex: 1 },
    });
