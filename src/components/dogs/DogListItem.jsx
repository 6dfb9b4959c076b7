import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ROLE_LABELS } from '../../../functions/shared/roles.js';
import { SPACING } from '../../constants/theme.js';
import { describeDog } from '../../domain/dog/describeDog.js';
import { useCurrentWeek } from '../../hooks/useCurrentWeek.js';
import { toCalendarDate } from '../../utils/calendarDate.js';
import WeekDistance from '../progress/WeekDistance.jsx';
import AppText from '../ui/AppText.jsx';
import Card from '../ui/Card.jsx';
import Icon from '../ui/Icon.jsx';
import ProgressTrack from '../ui/ProgressTrack.jsx';
import AvatarRow from './AvatarRow.jsx';
import DogAvatar from './DogAvatar.jsx';
import RoleBadge from './RoleBadge.jsx';

export default function DogListItem({ dog, todayMillis }) {
    const navigation = useNavigation();
    const { status, week } = useCurrentWeek(dog);
    const description = describeDog(dog, toCalendarDate(todayMillis));

    return (
        <Card
            label={[dog.name, ROLE_LABELS[dog.role], description].filter(Boolean).join(', ')}
            onPress={() => navigation.navigate('DogProfile', { dogId: dog.id })}
            style={styles.card}
        >
            <View style={styles.identity}>
                <AvatarRow avatar={<DogAvatar dog={dog} size={56} />} style={styles.text}>
                    <View style={styles.nameRow}>
                        <AppText variant="title" numberOfLines={2} style={styles.name}>
                            {dog.name}
                        </AppText>
                        <RoleBadge role={dog.role} />
                    </View>
                    {description !== '' && (
                        <AppText variant="secondary" numberOfLines={2}>
                            {description}
                        </AppText>
                    )}
                </AvatarRow>
                <Icon name="chevron-forward" size={18} color="secondaryText" />
            </View>
            <View style={styles.week}>
                <AppText variant="caption">{week.isGoalMet ? 'This week · goal met' : 'This week'}</AppText>
                <WeekDistance week={week} isLoaded={status === 'ready'} />
            </View>
            {week.goalM !== null && (
                <ProgressTrack fraction={week.distanceM / week.goalM} tone={week.isGoalMet ? 'success' : 'primary'} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.xs + 2 },
    identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    text: { flex: 1 },
    nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: 2 },
    name: { flexShrink: 1 },
    week: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
