import { existsSync, readdirSync } from 'node:fs';

const MODULES_DIRECTORY = new URL('./modules/', import.meta.url);

/** Imports modules/<feature>/<fileName> from every feature that has that file. */
export function importFeatureFiles(fileName) {
    const fileUrls = readdirSync(MODULES_DIRECTORY)
        .map(feature => new URL(`${feature}/${fileName}`, MODULES_DIRECTORY))
        .filter(fileUrl => existsSync(fileUrl));
    return Promise.all(fileUrls.map(fileUrl => import(fileUrl.href)));
}
