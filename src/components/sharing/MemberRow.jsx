import { StyleSheet, View } from 'react-native';

import { hasExpired, ROLE_LABELS } from '../../../functions/shared/roles.js';
import { SPACING } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { describeShareTerms } from '../../domain/sharing/describeShareTerms.js';
import RoleBadge from '../dogs/RoleBadge.jsx';
import Avatar from '../ui/Avatar.jsx';
import Badge from '../ui/Badge.jsx';
import ListRow from '../ui/ListRow.jsx';

/** `member` is a share or a pending invitation. */
export default function MemberRow({ member, onPress }) {
    const nowMillis = useAdapters().clock.now();
    const terms = describeShareTerms(member, useFormatter(), nowMillis);
    const { invitedEmail, role } = member;

    return (
        <ListRow
            leading={<Avatar name={invitedEmail} />}
            title={invitedEmail}
            subtitle={terms}
            label={`${invitedEmail}, ${ROLE_LABELS[role]}, ${terms}`}
            onPress={onPress}
        >
            <View style={styles.badges}>
                <RoleBadge role={role} />
                {hasExpired(member, nowMillis) && <Badge label="Expired" tone="danger" />}
            </View>
        </ListRow>
    );
}

const styles = StyleSheet.create({
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
});
