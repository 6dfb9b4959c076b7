import { StyleSheet, View } from 'react-native';

import { hasExpired, ROLE_LABELS } from '../../../functions/shared/roles.js';
import { SPACING } from '../../constants/theme.js';
import { useAdapters } from '../../context/AdaptersContext.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { describeShareTerms } from '../../domain/sharing/describeShareTerms.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import RoleBadge from '../dogs/RoleBadge.jsx';
import AppText from '../ui/AppText.jsx';
import Avatar from '../ui/Avatar.jsx';
import ListRow from '../ui/ListRow.jsx';

/** `member` is a share or a pending invitation. */
export default function MemberRow({ member, onPress }) {
    const nowMillis = useAdapters().clock.now();
    const terms = describeShareTerms(member, useFormatter(), nowMillis);
    const isNarrow = useIsNarrowLayout();
    const { invitedEmail, role } = member;

    return (
        <ListRow
            leading={!isNarrow && <Avatar name={invitedEmail} />}
            title={invitedEmail}
            label={`${invitedEmail}, ${ROLE_LABELS[role]}, ${terms}`}
            onPress={onPress}
        >
            <View style={styles.details}>
                <RoleBadge role={role} />
                <AppText
                    variant="caption"
                    tone={hasExpired(member, nowMillis) ? 'danger' : undefined}
                    style={styles.terms}
                >
                    {terms}
                </AppText>
            </View>
        </ListRow>
    );
}

const styles = StyleSheet.create({
    details: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACING.sm,
        rowGap: SPACING.xs,
        marginTop: SPACING.xs,
    },
    terms: { flexShrink: 1 },
});
