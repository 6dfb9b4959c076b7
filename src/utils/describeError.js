const MESSAGE_BY_REASON = {
    offline: 'This needs a connection. Try again when you’re back online.',
    timeout: 'The server is taking too long to answer. Please try again.',
    unauthenticated: 'Your sign-in has expired. Sign in again to continue.',
    forbidden: 'You don’t have permission to do that.',
    'not-found': 'That no longer exists.',
    'rate-limited': 'Too many tries. Please wait a while and try again.',
    locked: 'Another phone is running this competition.',
    storage: 'This phone couldn’t save that. Free up some space and try again.',
};

const DEFAULT_MESSAGE = 'That didn’t work. Please try again.';

/** Returns the user's text for an error's `reason`. `messageByReason` adds to the defaults or overrides them. */
export function describeError(error, messageByReason = {}) {
    return messageByReason[error?.reason] ?? MESSAGE_BY_REASON[error?.reason] ?? DEFAULT_MESSAGE;
}
