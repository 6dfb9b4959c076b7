import { getDefaultUnitSettings, getUnits } from '../../utils/units.js';
import { createWorkoutCoach } from './createWorkoutCoach.js';

const CUES_BY_EVENT_TYPE = {
    sensorLost: { text: 'Sensor lost.', hapticPattern: 'warning' },
    timeUp: { text: 'Time’s up.', hapticPattern: 'success' },
};

/** Plays voice and haptic cues from recording events. It sets no timer, since Android stops them in the background. */
export function createCueService({ recording: recordingService, store, locale, speech, haptics }) {
    const coachesById = new Map();

    function getDistanceUnit() {
        const [user] = store.getCollection('user').getSnapshot().records;
        return getUnits(user ?? getDefaultUnitSettings(locale.getLocale().measurementSystem)).shortDistance;
    }

    function getCoach({ id, workout }) {
        if (!coachesById.has(id)) {
            const getSamples = () => recordingService.getSamples(id);
            coachesById.set(id, createWorkoutCoach({ workout, getSamples, getDistanceUnit }));
        }
        return coachesById.get(id);
    }

    function playCue({ text, hapticPattern }) {
        const { areVoiceCuesOff, areHapticCuesOff } = store.preferences.getSnapshot();
        if (!areVoiceCuesOff) {
            speech.speak(text);
        }
        if (!areHapticCuesOff) {
            haptics.play(hapticPattern);
        }
    }

    function playRecordingCue(cue, recording) {
        const { sessionIds, timedRunIds } = recordingService.getSnapshot();
        const areSeveralLive = sessionIds.length + timedRunIds.length > 1;
        playCue(areSeveralLive ? { ...cue, text: `${recording.name}: ${cue.text}` } : cue);
    }

    function handleEvent({ type, recording }) {
        if (recording.status === 'finished' || recording.status === 'discarded') {
            coachesById.delete(recording.id);
        } else if (recording.workout) {
            getCoach(recording)
                .findCues({ type, recording })
                .forEach((cue) => playRecordingCue(cue, recording));
        }
        if (type in CUES_BY_EVENT_TYPE) {
            playRecordingCue(CUES_BY_EVENT_TYPE[type], recording);
        }
    }

    return {
        playSampleCue: () => playCue({ text: 'Trot for 2 minutes.', hapticPattern: 'impact' }),
        dispose: recordingService.subscribeToEvents(handleEvent),
    };
}
