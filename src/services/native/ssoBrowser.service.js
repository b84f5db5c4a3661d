import { Linking } from 'react-native';

/** Signs in through the system browser, which returns to the app with a com.noonbell.app: link. */
export const ssoBrowserService = {
    open: url => Linking.openURL(url),
    getInitialUrl: () => Linking.getInitialURL(),
    subscribe(listener) {
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
        return () => subscription.remove();
    },
};
