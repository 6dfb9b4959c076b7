import { createDistanceTracker } from './createDistanceTracker.js';
import { createTimeline } from './createTimeline.js';

/** Reads a sensor's live speed and counts its revolutions, without recording a session. */
export function createSpeedMeter({ rollerDiameterMm }) {
    const timeline = createTimeline();
    const tracker = createDistanceTracker({ rollerDiameterMm, timeline, onMotion: () => {} });

    return {
        addPacket(bytes, atMillis) {
            timeline.advance({ atMillis });
            tracker.addPacket(bytes);
        },
        getReading(atMillis) {
            timeline.advance({ atMillis });
            return {
                speedMs: tracker.getSpeedMs(),
                revolutionCount: tracker.getRevolutionCount(),
                isCadenceOnly: tracker.isCadenceOnly(),
            };
        },
    };
}
