import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import AndroidDateTimePicker from './AndroidDateTimePicker.js';
import { createFileCache } from './fileCache.js';
import { createFilePickerService } from './filePicker.service.js';
import { createFilesService } from './files.service.js';
import IosDateTimePicker from './IosDateTimePicker.js';
import { createLocationService } from './location.service.js';
import PdfView from './PdfView.js';
import { readSettings } from './settings.js';
import { ssoBrowserService } from './ssoBrowser.service.js';

const fileCache = createFileCache();

export const nativeServices = {
    settings: readSettings(),
    // The default store, because it is the one that the library excludes from iOS backups.
    storage: AsyncStorage,
    location: createLocationService(Platform.OS),
    files: createFilesService(fileCache),
    filePicker: createFilePickerService(fileCache),
    ssoBrowser: ssoBrowserService,
    PdfView,
    DateTimePicker: Platform.select({ android: AndroidDateTimePicker, ios: IosDateTimePicker }),
};
