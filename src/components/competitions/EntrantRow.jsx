import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';
import AppText from '../ui/AppText.jsx';
import Icon from '../ui/Icon.jsx';
import Touchable from '../ui/Touchable.jsx';
import EntrantAvatar from './EntrantAvatar.jsx';
import PositionNumber from './PositionNumber.jsx';

const MAX_FONT_SCALE = 1.6;
const TEXT_HEIGHT = 40;
const VERTICAL_SPACE = 28;

/** The list needs one height for all rows, so it follows the text size and not the content. */
export function getEntrantRowHeight(fontScale) {
    return Math.ceil(VERTICAL_SPACE + TEXT_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE));
}

/** `position` is the 1-based index in the queue, if the entrant is in it. */
export default function EntrantRow({ entrant, position, detail, hasHandle, isDragged, onPress }) {
    const styles = useThemedStyles(createStyles);

    return (
        <View style={[styles.row, isDragged && styles.dragged]}>
            <Touchable
                label={[position, entrant.displayName, detail].filter(Boolean).join(', ')}
                onPress={onPress}
                style={styles.button}
            >
                {Boolean(position) && <PositionNumber value={position} />}
                <EntrantAvatar entrant={entrant} size={36} />
                <View style={styles.text}>
                    <AppText
                        variant="bodyStrong"
                        numberOfLines={1}
                        ellipsizeMode="middle"
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                    >
                        {entrant.displayName}
                    </AppText>
                    {Boolean(detail) && (
                        <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                            {detail}
                        </AppText>
                    )}
                </View>
                {!hasHandle && <Icon name="chevron-forward" size={18} color="secondaryText" />}
            </Touchable>
            {hasHandle && <Icon name="reorder-three" size={28} color="secondaryText" />}
        </View>
    );
}

const createStyles = ({ colors, tones, shadows }) =>
    StyleSheet.create({
        row: {
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.md,
            marginBottom: SPACING.sm,
            paddingHorizontal: SPACING.md,
            borderRadius: RADIUS.button,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.card,
        },
        dragged: { borderColor: tones.primary.color, boxShadow: shadows.floating },
        button: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
        text: { flex: 1 },
    });
