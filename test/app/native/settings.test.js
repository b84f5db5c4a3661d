import Config from 'react-native-config';
import { version } from '../../../package.json';
import { readSettings } from '../../../src/services/native/settings.js';

jest.mock('react-native-config', () => ({}));

test('the settings name the server, the version, the locale and the platform', () => {
    Config.API_URL = 'https://noonbell.example.com';

    expect(readSettings()).toEqual({
        apiUrl: 'https://noonbell.example.com',
        appVersion: version,
        deviceLocale: expect.stringMatching(/^[a-z]{2}/),
        platform: 'ios',
    });
});

test('a trailing slash in API_URL is ignored', () => {
    Config.API_URL = 'https://example.com/noonbell/';

    expect(readSettings().apiUrl).toBe('https://example.com/noonbell');
});

test('a build without API_URL names the missing setting', () => {
    delete Config.API_URL;

    expect(readSettings).toThrow('API_URL');
});
