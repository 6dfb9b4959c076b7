import { useState } from 'react';
import AddSessionSheets from '../../components/live/AddSessionSheets.jsx';
import FinishDialog from '../../components/live/FinishDialog.jsx';
import LiveSessionFooter from '../../components/live/LiveSessionFooter.jsx';
import NoLiveSessions from '../../components/live/NoLiveSessions.jsx';
import SessionPager from '../../components/live/SessionPager.jsx';
import StatusBadge from '../../components/live/StatusBadge.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useLiveSessionIds } from '../../hooks/useLiveSessionIds.js';
import { useRecordingObservable } from '../../hooks/useRecording.js';

export default function LiveSessionScreen({ navigation, route }) {
    const recordingIds = useLiveSessionIds();
    const currentId = recordingIds.find((id) => id === route.params?.recordingId) ?? recordingIds[0];
    // The names never change, so the screen does not subscribe and a packet does not render it.
    const current = useRecordingObservable(currentId).getSnapshot();
    const [finishingId, setFinishingId] = useState(null);
    const [isAdding, setIsAdding] = useState(false);

    if (!current) {
        return <NoLiveSessions />;
    }
    return (
        <Screen
            title={current.name}
            subtitle={current.treadmill.nickname}
            backIcon="chevron-down"
            headerRight={<StatusBadge recordingId={currentId} />}
            hasBackdrop
            isScrollable={false}
            footer={
                <LiveSessionFooter
                    recordingIds={recordingIds}
                    currentId={currentId}
                    onAdd={() => setIsAdding(true)}
                    onFinish={setFinishingId}
                />
            }
        >
            <SessionPager
                recordingIds={recordingIds}
                currentId={currentId}
                onChange={(recordingId) => navigation.setParams({ recordingId })}
            />
            <AddSessionSheets isOpen={isAdding} onClose={() => setIsAdding(false)} />
            {finishingId && <FinishDialog recordingId={finishingId} onClose={() => setFinishingId(null)} />}
        </Screen>
    );
}
