import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { hasPermission } from '../../../functions/shared/roles.js';
import ShareImageButton from '../../components/export/ShareImageButton.jsx';
import SessionActionsCard from '../../components/sessions/SessionActionsCard.jsx';
import SessionFiguresCard from '../../components/sessions/SessionFiguresCard.jsx';
import SessionHeadlineCard from '../../components/sessions/SessionHeadlineCard.jsx';
import SessionLoader from '../../components/sessions/SessionLoader.jsx';
import SessionNote from '../../components/sessions/SessionNote.jsx';
import SessionOriginCard from '../../components/sessions/SessionOriginCard.jsx';
import SessionSpeedCard from '../../components/sessions/SessionSpeedCard.jsx';
import BrandMark from '../../components/ui/BrandMark.jsx';
import Screen from '../../components/ui/Screen.jsx';
import WorkoutResultCard from '../../components/workouts/WorkoutResultCard.jsx';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { estimateEnergyKcal } from '../../domain/session/estimateEnergy.js';
import { getSessionPermissions } from '../../domain/session/sessionPermissions.js';
import { useNewBests } from '../../hooks/useNewBests.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { toCalendarDate } from '../../utils/calendarDate.js';

export default function SessionSummaryScreen({ route }) {
    const { dogId, sessionId, startedAt, isJustFinished = false } = route.params;

    return (
        <SessionLoader dogId={dogId} sessionId={sessionId} startedAt={startedAt} title="Session">
            {(details) => <SessionSummary {...details} isJustFinished={isJustFinished} />}
        </SessionLoader>
    );
}

function SessionSummary({ dog, session, samples, isJustFinished }) {
    const navigation = useNavigation();
    const { userId } = useServices();
    const { formatLongDate, formatTime } = useFormatter();
    const todayMillis = useToday();
    const [isEditingNote, setIsEditingNote] = useState(false);
    const weights = useRecords('weightEntry', dog.id);
    const newBests = useNewBests(dog, session, isJustFinished);
    const { canEdit, canCorrect } = getSessionPermissions(session, dog.role, userId);
    const canAddWeight = weights.status === 'ready' && hasPermission(dog.role, 'edit');
    const subtitle = `${formatLongDate(session.startedAt, todayMillis)}, ${formatTime(session.startedAt)}`;

    function openWeightEditor() {
        navigation.navigate('WeightEditor', { dogId: dog.id, date: toCalendarDate(session.startedAt) });
    }

    const overview = (
        <>
            <SessionHeadlineCard dog={dog} session={session} newBests={newBests} />
            <SessionSpeedCard session={session} samples={samples} />
        </>
    );
    const headerRight = (
        <>
            <BrandMark />
            <ShareImageButton title={dog.name} subtitle={subtitle} kind="session">
                {overview}
            </ShareImageButton>
        </>
    );
    return (
        <Screen title={dog.name} subtitle={subtitle} headerRight={headerRight}>
            {overview}
            <SessionFiguresCard
                session={session}
                energyKcal={estimateEnergyKcal(session, weights.records)}
                onAddWeight={canAddWeight ? openWeightEditor : undefined}
            />
            <SessionNote
                session={session}
                canEdit={canEdit}
                isEditing={isEditingNote}
                onEditingChange={setIsEditingNote}
            />
            {samples && <WorkoutResultCard session={session} samples={samples} />}
            <SessionOriginCard session={session} />
            {/* A correction replaces the session, which would drop an unsaved note. */}
            <SessionActionsCard
                dog={dog}
                session={session}
                canEdit={canEdit}
                canCorrect={canCorrect && !isEditingNote}
            />
        </Screen>
    );
}
