import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { hasPermission } from '../../../functions/shared/roles.js';
import DogAccessGuard from '../../components/dogs/DogAccessGuard.jsx';
import DogAvatar from '../../components/dogs/DogAvatar.jsx';
import DogDetailsCard from '../../components/dogs/DogDetailsCard.jsx';
import ProfileActions from '../../components/dogs/ProfileActions.jsx';
import ProfileHeader from '../../components/dogs/ProfileHeader.jsx';
import ShareScopeBanner from '../../components/dogs/ShareScopeBanner.jsx';
import WeightCard from '../../components/dogs/WeightCard.jsx';
import ShareImageButton from '../../components/export/ShareImageButton.jsx';
import ThisWeekCard from '../../components/progress/ThisWeekCard.jsx';
import RecentSessionsCard from '../../components/sessions/RecentSessionsCard.jsx';
import SyncBanner from '../../components/sync/SyncBanner.jsx';
import BrandMark from '../../components/ui/BrandMark.jsx';
import Button from '../../components/ui/Button.jsx';
import ButtonRow from '../../components/ui/ButtonRow.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import TextButton from '../../components/ui/TextButton.jsx';
import DogWorkoutsCard from '../../components/workouts/DogWorkoutsCard.jsx';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme.js';
import { describeDog } from '../../domain/dog/describeDog.js';
import { useDogSubscription } from '../../hooks/useDogSubscription.js';
import { useToday } from '../../hooks/useToday.js';
import { toCalendarDate } from '../../utils/calendarDate.js';

function DogProfile({ dog }) {
    const navigation = useNavigation();
    const todayDate = toCalendarDate(useToday());
    const description = describeDog(dog, todayDate);
    const canEdit = hasPermission(dog.role, 'edit');
    const openRoute = (routeName) => navigation.navigate(routeName, { dogId: dog.id });
    useDogSubscription(dog.id);

    const headerButtons = (
        <>
            <ShareImageButton title={dog.name} subtitle={description} kind="profile" leading={<DogAvatar dog={dog} />}>
                <ThisWeekCard dog={dog} />
                <WeightCard dog={dog} hasActions={false} />
            </ShareImageButton>
            {canEdit && (
                <TextButton label="Edit" accessibilityLabel="Edit dog" onPress={() => openRoute('DogEditor')} />
            )}
        </>
    );

    return (
        <Screen
            hasBackdrop
            headerCenter={
                <View style={canEdit ? styles.brandBeforeTwoButtons : styles.brandBeforeOneButton}>
                    <BrandMark />
                </View>
            }
            headerRight={headerButtons}
        >
            <ProfileHeader dog={dog} description={description} />
            <ProfileActions dog={dog} />
            <SyncBanner />
            <ShareScopeBanner dog={dog} />
            <ThisWeekCard dog={dog} />
            <RecentSessionsCard dog={dog} />
            <WeightCard dog={dog} />
            <ButtonRow>
                <Button
                    label="Progress"
                    icon="stats-chart-outline"
                    variant="secondary"
                    onPress={() => openRoute('Progress')}
                />
                <Button
                    label="History"
                    icon="calendar-outline"
                    variant="secondary"
                    onPress={() => openRoute('History')}
                />
            </ButtonRow>
            <SectionHeader title="Details" />
            <DogDetailsCard dog={dog} todayDate={todayDate} />
            <DogWorkoutsCard dog={dog} />
        </Screen>
    );
}

export default function DogProfileScreen({ route }) {
    return (
        <DogAccessGuard dogId={route.params.dogId} title="Profile">
            {(dog) => <DogProfile dog={dog} />}
        </DogAccessGuard>
    );
}

// The margins offset the header's wider right side, which keeps the brand in the middle of the screen.
const styles = StyleSheet.create({
    brandBeforeOneButton: { marginLeft: SPACING.xl },
    brandBeforeTwoButtons: { marginLeft: SPACING.xxl + MIN_TARGET_SIZE },
});
