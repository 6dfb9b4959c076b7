import { speak } from 'expo-speech';

export function createSpeech() {
    return {
        /** Queues `text` behind any utterance in progress. */
        speak(text) {
            // Cues are English on every phone. A separate iOS audio session ducks music instead of stopping it.
            speak(text, { language: 'en', useApplicationAudioSession: false });
        },
    };
}
