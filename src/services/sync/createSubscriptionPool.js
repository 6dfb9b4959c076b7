/**
 * Shares one set of Firestore listeners among the subscribers of a key, and keeps it in step with the phone's state.
 *
 * A definition has `getSignature()`, which is null while it must not listen and changes when it must start over,
 * and `start({ addListener, onError })`, which may be async.
 */
export function createSubscriptionPool({ isConnected, onError }) {
    const subscriptionsByKey = new Map();

    function stopListeners(subscription) {
        subscription.unsubscribes?.forEach((unsubscribe) => unsubscribe());
        subscription.unsubscribes = null;
    }

    async function startListeners(subscription) {
        const unsubscribes = [];
        subscription.unsubscribes = unsubscribes;
        const isCurrent = () => subscription.unsubscribes === unsubscribes;
        function handleError(error) {
            if (isCurrent()) {
                stopListeners(subscription);
                onError(error, subscription.key);
            }
        }
        try {
            await subscription.definition.start({
                addListener: (listen) => isCurrent() && unsubscribes.push(listen()),
                onError: handleError,
            });
        } catch (error) {
            handleError(error);
        }
    }

    function updateSubscription(subscription, restartsFailed = false) {
        const signature = isConnected() ? subscription.definition.getSignature() : null;
        if (signature !== subscription.signature || (restartsFailed && !subscription.unsubscribes)) {
            subscription.signature = signature;
            stopListeners(subscription);
            if (signature !== null) {
                startListeners(subscription);
            }
        }
    }

    return {
        /** Returns the function that unsubscribes. */
        subscribe(key, definition) {
            const subscription = subscriptionsByKey.get(key) ?? {
                key,
                definition,
                subscriberCount: 0,
                signature: null,
            };
            subscriptionsByKey.set(key, subscription);
            subscription.subscriberCount += 1;
            updateSubscription(subscription, true);
            return () => {
                subscription.subscriberCount -= 1;
                if (subscription.subscriberCount === 0) {
                    stopListeners(subscription);
                    subscriptionsByKey.delete(key);
                }
            };
        },
        restart(key) {
            const subscription = subscriptionsByKey.get(key);
            if (subscription) {
                stopListeners(subscription);
                updateSubscription(subscription, true);
            }
        },
        updateAll: () => subscriptionsByKey.forEach((subscription) => updateSubscription(subscription)),
        restartFailed: () => subscriptionsByKey.forEach((subscription) => updateSubscription(subscription, true)),
    };
}
