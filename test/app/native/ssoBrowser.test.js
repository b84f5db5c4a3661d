import { Linking } from 'react-native';
import { ssoBrowserService } from '../../../src/services/native/ssoBrowser.service.js';

const REDIRECT_URL = 'com.noonbell.app:/sso?code=abc';

test('the provider opens in the system browser', async () => {
    await ssoBrowserService.open('https://login.example.com/authorize');

    expect(Linking.openURL).toHaveBeenCalledWith('https://login.example.com/authorize');
});

test('a cold start reads the link that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValue(REDIRECT_URL);

    expect(await ssoBrowserService.getInitialUrl()).toBe(REDIRECT_URL);
});

test('a running app receives the link as a string', () => {
    const listener = jest.fn();
    ssoBrowserService.subscribe(listener);
    const [eventName, handleEvent] = Linking.addEventListener.mock.lastCall;

    handleEvent({ url: REDIRECT_URL });

    expect(eventName).toBe('url');
    expect(listener).toHaveBeenCalledWith(REDIRECT_URL);
});
