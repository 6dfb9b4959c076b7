/** A `PushGateway` whose messages come from `emitMessage`. As with a vendor, none arrives before `register`. */
export function createFakePushGateway() {
    const listeners = new Set();
    let isRegistered = false;

    return {
        async register() {
            isRegistered = true;
        },
        onMessage(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        emitMessage(message) {
            if (isRegistered) {
                listeners.forEach((listener) => listener(message));
            }
        },
    };
}
