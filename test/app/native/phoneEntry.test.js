import './fakes/blobUtilModule.js';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { flushRendering } from '../../support/app/renderApp.js';
import { fakeDisk } from './fakes/fileSystem.js';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakes/fileSystem.js'));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('../../support/deviceFakes.js').createFakeStorage(),
);
jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-config', () => ({ API_URL: 'https://noonbell.example.com' }));
jest.mock(
    'react-native-geolocation-service',
    () => require('./fakes/location.js').geolocationLibrary,
);
jest.mock('react-native-permissions', () => require('./fakes/location.js').permissionsLibrary);

test('index.js registers an app that opens on Sign-in', async () => {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    fakeDisk.reset();

    require('../../../index.js');
    const [appName, getComponent] = registerComponent.mock.lastCall;
    const PhoneApp = getComponent();
    render(<PhoneApp />);
    await flushRendering();

    expect(appName).toBe('Noonbell');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
