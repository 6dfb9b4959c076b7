import { useNavigation } from '@react-navigation/native';

import { hasPermission } from '../../../functions/shared/roles.js';
import DogAccessGuard from '../../components/dogs/DogAccessGuard.jsx';
import ShareImageButton from '../../components/export/ShareImageButton.jsx';
import PersonalBests from '../../components/progress/PersonalBests.jsx';
import StreakCard from '../../components/progress/StreakCard.jsx';
import WeeklyDistanceCard from '../../components/progress/WeeklyDistanceCard.jsx';
import NoSessionsState from '../../components/sessions/NoSessionsState.jsx';
import SyncBanner from '../../components/sync/SyncBanner.jsx';
import Banner from '../../components/ui/Banner.jsx';
import BrandMark from '../../components/ui/BrandMark.jsx';
import ErrorState from '../../components/ui/ErrorState.jsx';
import LoadingState from '../../components/ui/LoadingState.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { PROGRESS_WEEK_COUNT } from '../../domain/progress/summarizeProgress.js';
import { useDogSubscription } from '../../hooks/useDogSubscription.js';
import { useHideBeforeAt } from '../../hooks/useHideBeforeAt.js';
import { useProgress } from '../../hooks/useProgress.js';

export default function ProgressScreen({ route }) {
    return (
        <DogAccessGuard dogId={route.params.dogId} title="Progress">
            {(dog) => <DogProgress dog={dog} />}
        </DogAccessGuard>
    );
}

function DogProgress({ dog }) {
    const navigation = useNavigation();
    const { formatDate } = useFormatter();
    const hideBeforeAt = useHideBeforeAt(dog);
    const { status, progress, retry } = useProgress(dog, hideBeforeAt);
    useDogSubscription(dog.id);

    const hasSessions = progress?.sessionCount > 0;
    const editGoal = hasPermission(dog.role, 'edit')
        ? () => navigation.navigate('WeeklyGoal', { dogId: dog.id })
        : undefined;
    const headerRight = (
        <>
            <BrandMark />
            {hasSessions && (
                <ShareImageButton title={dog.name} subtitle={`Last ${PROGRESS_WEEK_COUNT} weeks`} kind="progress">
                    <WeeklyDistanceCard progress={progress} />
                    <PersonalBests dogId={dog.id} bests={progress.bests} />
                </ShareImageButton>
            )}
        </>
    );

    return (
        <Screen title="Progress" subtitle={`${dog.name} · last ${PROGRESS_WEEK_COUNT} weeks`} headerRight={headerRight}>
            <SyncBanner />
            {hideBeforeAt !== null && (
                <Banner
                    icon="eye-off-outline"
                    tone="neutral"
                    message={`These figures cover the sessions shared with you, from ${formatDate(hideBeforeAt)} on.`}
                />
            )}
            {status === 'loading' && <LoadingState />}
            {status === 'error' && <ErrorState onRetry={retry} />}
            {status === 'ready' && !hasSessions && (
                <>
                    <StreakCard progress={progress} onEditGoal={editGoal} />
                    <NoSessionsState
                        dogs={[dog]}
                        icon="stats-chart-outline"
                        title="Nothing to chart yet"
                        message={`Weekly distance, trend and personal bests appear after ${dog.name}’s first session.`}
                    />
                </>
            )}
            {hasSessions && (
                <>
                    <WeeklyDistanceCard progress={progress} />
                    <StreakCard progress={progress} onEditGoal={editGoal} />
                    <SectionHeader title="Personal bests" />
                    <PersonalBests dogId={dog.id} bests={progress.bests} />
                </>
            )}
        </Screen>
    );
}
