import { useNavigation } from '@react-navigation/native';

import { hasPermission } from '../../../functions/shared/roles.js';
import { useDogSubscription } from '../../hooks/useDogSubscription.js';
import { useRecentSessions } from '../../hooks/useRecentSessions.js';
import RecentSessionsCard from '../sessions/RecentSessionsCard.jsx';
import Button from '../ui/Button.jsx';
import ButtonRow from '../ui/ButtonRow.jsx';
import EmptyState from '../ui/EmptyState.jsx';
import LoadingState from '../ui/LoadingState.jsx';
import SectionHeader from '../ui/SectionHeader.jsx';
import StartControls from './StartControls.jsx';
import TrainPickers from './TrainPickers.jsx';
import WeekOverviewCard from './WeekOverviewCard.jsx';

/** Train's content for the selected dog. `checklist` is the setup checklist, while it has open steps. */
export default function DogTraining({ dog, treadmill, hasOtherDogs, checklist }) {
    const navigation = useNavigation();
    const { status, data: recentSessions } = useRecentSessions(dog.id);
    const needsTreadmill = !treadmill && hasPermission(dog.role, 'record');
    useDogSubscription(dog.id);

    if (needsTreadmill && status === 'loading') {
        return <LoadingState />;
    }
    if (needsTreadmill && recentSessions?.length === 0) {
        return (
            <>
                {hasOtherDogs && <TrainPickers dog={dog} treadmill={treadmill} />}
                {checklist}
                <EmptyState
                    icon="speedometer-outline"
                    title={`Add ${dog.name}’s treadmill`}
                    message="Pair the speed sensor on its roller and the week fills in here."
                    actionLabel="Add a treadmill"
                    actionIcon="add"
                    onAction={() => navigation.navigate('TreadmillEditor')}
                />
            </>
        );
    }
    return (
        <>
            <TrainPickers dog={dog} treadmill={treadmill} />
            <WeekOverviewCard dog={dog} />
            <StartControls dog={dog} treadmill={treadmill} />
            <ButtonRow>
                <Button
                    label="Progress"
                    icon="stats-chart-outline"
                    variant="secondary"
                    onPress={() => navigation.navigate('Progress', { dogId: dog.id })}
                />
                <Button
                    label="History"
                    icon="calendar-outline"
                    variant="secondary"
                    onPress={() => navigation.navigate('History')}
                />
            </ButtonRow>
            {checklist}
            <SectionHeader title="Recent sessions" />
            <RecentSessionsCard dog={dog} />
        </>
    );
}
