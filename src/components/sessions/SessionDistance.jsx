import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import { useFormatter } from '../../context/FormatterContext.jsx';
import Figure from '../ui/Figure.jsx';
import GaitBar from './GaitBar.jsx';

/** The end of a session's row: its distance above its gait bar. */
export default function SessionDistance({ session }) {
    const { distance } = useFormatter();

    return (
        <View style={styles.container}>
            <Figure value={distance.format(session.distanceM)} unit={distance.symbol} align="flex-end" />
            <GaitBar session={session} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { minWidth: 76, gap: SPACING.xs },
});
