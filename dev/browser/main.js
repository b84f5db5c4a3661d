import AsyncStorage from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { version } from '../../package.json';
import App from '../../src/App.js';
import { createServices } from '../../src/services/createServices.js';
import DateTimePicker from './services/DateTimePicker.js';
import { filePickerService } from './services/filePicker.service.js';
import { createFilesService } from './services/files.service.js';
import { locationService } from './services/location.service.js';
import PdfView from './services/PdfView.js';
import { ssoBrowserService } from './services/ssoBrowser.service.js';

const services = createServices({
    settings: {
        apiUrl: `${window.location.origin}/api`,
        appVersion: version,
        deviceLocale: navigator.language,
        platform: 'web',
    },
    storage: AsyncStorage,
    location: locationService,
    files: createFilesService(),
    filePicker: filePickerService,
    ssoBrowser: ssoBrowserService,
    PdfView,
    DateTimePicker,
});

// A phone has its fonts installed. A browser would fetch each on first use, which fails offline.
document.fonts.forEach(font => font.load());

createRoot(document.getElementById('root')).render(<App services={services} />);
