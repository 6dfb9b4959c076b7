import Bugsnag from '@bugsnag/expo';

const ERROR_CODE_PATTERN = /^[\w/-]{1,64}$/;

// Bugsnag copies a thrown value that is not an Error into the metadata section named after the handler that caught it.
const THROWN_VALUE_SECTIONS = ['ErrorUtils globalHandler', 'promise rejection tracking', 'notify()', 'error cause'];

/** An error's message can quote an email, a name or a note, so an event keeps only the class, code and stack. */
function removeUserData(event) {
    const code = String(event.originalError?.code ?? event.originalError?.reason ?? '');
    for (const error of event.errors) {
        // The stack parser takes further lines of a multi-line message for frames.
        error.stacktrace = error.stacktrace.filter((frame) => frame.file && !error.errorMessage.includes(frame.file));
        error.errorMessage = ERROR_CODE_PATTERN.test(code) ? code : '';
    }
    THROWN_VALUE_SECTIONS.forEach((section) => event.clearMetadata(section));
}

export function createCrashReporter({ apiKey }) {
    try {
        Bugsnag.start({
            apiKey,
            autoTrackSessions: false,
            enabledBreadcrumbTypes: [],
            maxBreadcrumbs: 0,
            logger: null,
            onError: removeUserData,
        });
    } catch {
        // Bugsnag.start reads its device id from the keychain, which can throw; the app must launch regardless.
    }

    return {
        reportError(error) {
            if (Bugsnag.isStarted()) {
                Bugsnag.notify(error);
            }
        },
    };
}
