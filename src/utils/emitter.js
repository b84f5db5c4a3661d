export function createEmitter() {
    const subscriptions = new Set();
    return {
        subscribe(eventName, handler) {
            const subscription = { eventName, handler };
            subscriptions.add(subscription);
            return () => {
                subscriptions.delete(subscription);
            };
        },
        emit(eventName, payload) {
            [...subscriptions]
                .filter(subscription => subscription.eventName === eventName)
                .forEach(subscription => subscription.handler(payload));
        },
    };
}
