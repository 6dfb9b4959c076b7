import { useState } from 'react';
import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { MIN_SESSION_SEC } from '../../domain/session/recordingLimits.js';
import { useAction } from '../../hooks/useAction.js';
import { useRecordableDogs } from '../../hooks/useRecordableDogs.js';
import { useRecording } from '../../hooks/useRecording.js';
import { useSessionExit } from '../../hooks/useSessionExit.js';
import { formatCount } from '../../utils/formatCount.js';
import { formatClock } from '../../utils/formatDuration.js';
import DogPicker from '../dogs/DogPicker.jsx';
import Dialog from '../ui/Dialog.jsx';
import SwitchRow from '../ui/SwitchRow.jsx';
import TextButton from '../ui/TextButton.jsx';

const SAVE_ERROR_MESSAGE = 'The session couldn’t be saved, and is still here. Free up some space and try again.';

/** Confirms Finish, shown while mounted. It first asks for another dog if the session's own is no longer available. */
export default function FinishDialog({ recordingId, onClose }) {
    const recordingService = useServices().recording;
    const recording = useRecording(recordingId);
    const dogs = useRecordableDogs();
    const { distance } = useFormatter();
    const { finishSession, discardSession } = useSessionExit();
    const [{ activeSec, finalStandstillSec }] = useState(() => recordingService.previewFinish(recordingId));
    const [dropsStandstill, setDropsStandstill] = useState(true);
    const savedSec = activeSec - (dropsStandstill ? finalStandstillSec : 0);

    const [saveSession, isSaving] = useAction(
        (dog) => finishSession(recordingId, { keepsFinalStandstill: !dropsStandstill, dog }).finally(onClose),
        () => SAVE_ERROR_MESSAGE,
    );

    function discardAndClose() {
        onClose();
        discardSession(recordingId);
    }

    if (!dogs.some(({ id }) => id === recording.dog.id)) {
        return <DogPicker title="Save this session to" dogs={dogs} onSelect={saveSession} onClose={onClose} />;
    }

    const question =
        savedSec < MIN_SESSION_SEC
            ? {
                  icon: 'timer-outline',
                  tone: 'warning',
                  title: 'Save this short session?',
                  message: `It lasted only ${formatCount(savedSec, 'second')}. Sessions under ${MIN_SESSION_SEC} seconds are usually false starts.`,
                  confirmLabel: 'Save',
              }
            : {
                  icon: 'flag',
                  title: 'Finish this session?',
                  message: `${formatClock(savedSec)} and ${distance.formatWithUnit(recording.distanceM)} will be saved to ${recording.name}’s history.`,
                  confirmLabel: 'Finish',
              };
    return (
        <Dialog {...question} isBusy={isSaving} onConfirm={() => saveSession()} onCancel={onClose}>
            {finalStandstillSec > 0 && (
                <SwitchRow
                    title="Leave out the final standstill"
                    subtitle={`The last ${formatClock(finalStandstillSec)}, with no movement`}
                    value={dropsStandstill}
                    onChange={setDropsStandstill}
                />
            )}
            {savedSec < MIN_SESSION_SEC && (
                <TextButton label="Discard it" icon="trash-outline" color="danger" onPress={discardAndClose} />
            )}
        </Dialog>
    );
}
