// Hermes has neither crypto.getRandomValues nor Intl.PluralRules. Both must load before the app.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/App.js';
import { createServices } from './src/services/createServices.js';
import { nativeServices } from './src/services/native/nativeServices.js';

const services = createServices(nativeServices);

function PhoneApp() {
    return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
