import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme.js';
import AppText from '../ui/AppText.jsx';
import Avatar from '../ui/Avatar.jsx';
import Card from '../ui/Card.jsx';

/** Shows the whole address, which a list row can truncate. */
export default function MemberCard({ email, status }) {
    return (
        <Card style={styles.card}>
            <Avatar name={email} />
            <View style={styles.text}>
                <AppText variant="bodyStrong">{email}</AppText>
                <AppText variant="secondary">{status}</AppText>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center' },
    text: { flex: 1, gap: SPACING.xs / 2 },
});
