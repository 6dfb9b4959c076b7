import { useState } from 'react';
import AddSessionSheets from '../../components/live/AddSessionSheets.jsx';
import BackgroundBanner from '../../components/live/BackgroundBanner.jsx';
import FinishDialog from '../../components/live/FinishDialog.jsx';
import NoLiveSessions from '../../components/live/NoLiveSessions.jsx';
import OverviewCard from '../../components/live/OverviewCard.jsx';
import BluetoothBanner from '../../components/treadmills/BluetoothBanner.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useLiveSessionIds } from '../../hooks/useLiveSessionIds.js';
import { formatCount } from '../../utils/formatCount.js';

export default function LiveOverviewScreen() {
    const recordingIds = useLiveSessionIds();
    const [finishingId, setFinishingId] = useState(null);
    const [isAdding, setIsAdding] = useState(false);

    if (recordingIds.length === 0) {
        return <NoLiveSessions />;
    }
    return (
        <Screen
            title={formatCount(recordingIds.length, 'live session')}
            subtitle="Tap a dog for the full gauge"
            backIcon="chevron-down"
            headerRight={
                <IconButton
                    icon="add-circle"
                    label="Add another dog"
                    color="link"
                    size={30}
                    onPress={() => setIsAdding(true)}
                />
            }
        >
            <BluetoothBanner />
            <BackgroundBanner />
            {recordingIds.map((id) => (
                <OverviewCard key={id} recordingId={id} onFinish={setFinishingId} />
            ))}
            <AddSessionSheets isOpen={isAdding} onClose={() => setIsAdding(false)} />
            {finishingId && <FinishDialog recordingId={finishingId} onClose={() => setFinishingId(null)} />}
        </Screen>
    );
}
