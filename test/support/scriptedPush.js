import { createEmitter } from '../../src/utils/emitter.js';

/** A PushService whose notifications are emitted by the test. */
export function createScriptedPush() {
    const { subscribe, emit } = createEmitter();
    const registeredTokens = [];
    const enabledByCategory = {};
    return {
        registeredTokens,
        enabledByCategory,
        register: async token => registeredTokens.push(token),
        onNotification: handler => subscribe('notification', handler),
        setCategoryEnabled: async (category, isEnabled) => {
            enabledByCategory[category] = isEnabled;
        },
        emitNotification: notification => emit('notification', notification),
    };
}
