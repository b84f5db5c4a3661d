import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function createLifecycleService() {
    // The default reachability check calls a Google address. Replies from the API are the real test.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    return {
        subscribeToConnectivity(listener) {
            return NetInfo.addEventListener(state => listener(state.isConnected !== false));
        },
        subscribeToForeground(listener) {
            const subscription = AppState.addEventListener('change', state =>
                listener(state !== 'background'),
            );
            return () => subscription.remove();
        },
    };
}
