import { StyleSheet } from 'react-native';

import { FONTS } from '../../constants/theme.js';
import AppText from '../ui/AppText.jsx';

/** The number at the start of a row: a rank, or a position in a list. */
export default function PositionNumber({ value }) {
    return (
        <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={1.3} style={styles.number}>
            {value}
        </AppText>
    );
}

const styles = StyleSheet.create({
    number: { minWidth: 20, fontFamily: FONTS.heading, fontVariant: ['tabular-nums'] },
});
