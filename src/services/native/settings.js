import { Platform } from 'react-native';
import Config from 'react-native-config';
import { version } from '../../../package.json';

export function readSettings() {
    if (!Config.API_URL) {
        throw new Error('API_URL was not set at build time. See docs/building-for-phones.md.');
    }
    return {
        apiUrl: Config.API_URL.replace(/\/+$/, ''),
        appVersion: version,
        deviceLocale: Intl.DateTimeFormat().resolvedOptions().locale,
        platform: Platform.OS,
    };
}
