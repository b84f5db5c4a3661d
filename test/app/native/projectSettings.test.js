import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@noonbell/domain/languages.js';
import { version } from '../../../package.json';
import { darkColors, lightColors } from '../../../src/theme/colors.js';
import { fontFamilies } from '../../../src/theme/fonts.js';

/** Returns the file without XML comments and without whitespace between tags. */
function readProjectFile(path) {
    return readFileSync(path, 'utf8')
        .replace(/<!--.*?-->/gs, '')
        .replace(/>\s+</g, '><');
}

const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

describe('the Android project', () => {
    const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
    const readResource = path => readProjectFile(`android/app/src/main/res/${path}`);

    test('requests only the network and foreground location', () => {
        expect(listMatches(manifest, /permission\.(\w+)"(?! tools:node="remove")/g)).toEqual([
            'INTERNET',
            'ACCESS_COARSE_LOCATION',
            'ACCESS_FINE_LOCATION',
        ]);
    });

    test.each(['READ', 'WRITE'])('removes the %s_EXTERNAL_STORAGE that libraries add', access => {
        expect(manifest).toContain(`${access}_EXTERNAL_STORAGE" tools:node="remove"`);
    });

    test('disables backups', () => {
        expect(manifest).toContain('android:allowBackup="false"');
    });

    test('excludes the database of AsyncStorage from device transfers', () => {
        expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
        expect(readResource('xml/data_extraction_rules.xml')).toMatch(
            /<device-transfer>.*<exclude domain="database" path="\." \/>/,
        );
    });

    test('leaves cleartext traffic to the build type', () => {
        expect(manifest).toMatch(/android:usesCleartextTraffic="\$\{usesCleartextTraffic\}"/);
    });

    test('never signs a release with the debug key', () => {
        expect(readProjectFile('android/app/build.gradle')).not.toContain('signingConfigs.debug');
    });

    test('receives the SSO link', () => {
        expect(manifest).toContain('BROWSABLE" /><data android:scheme="com.noonbell.app" />');
    });

    test.each([
        ['values', lightColors],
        ['values-night', darkColors],
    ])("launches on the theme's surface colour in %s", (directory, colors) => {
        expect(readResource(`${directory}/colors.xml`)).toContain(`"surface">${colors.surface}<`);
    });
});

describe('the iOS project', () => {
    const infoPlist = readProjectFile('ios/Noonbell/Info.plist');
    const project = readProjectFile('ios/Noonbell.xcodeproj/project.pbxproj');

    test('has no access to location in the background', () => {
        expect(infoPlist).not.toMatch(/NSLocationAlways|UIBackgroundModes/);
    });

    test.each(LANGUAGES)('explains the location prompt in the language %s', language => {
        expect(readProjectFile(`ios/Noonbell/${language}.lproj/InfoPlist.strings`)).toMatch(
            /"NSLocationWhenInUseUsageDescription" = ".+";/,
        );
    });

    test('has no exception to App Transport Security', () => {
        expect(infoPlist).not.toMatch(/NSExceptionDomains|NSAllows\w+<\/key><true\/>/);
    });

    test('excludes AsyncStorage from backups', () => {
        expect(infoPlist).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
    });

    test('receives the SSO link', () => {
        expect(infoPlist).toContain('CFBundleURLSchemes</key><array><string>com.noonbell.app<');
    });

    test.each(Object.values(fontFamilies))('links the font %s', fontFamily => {
        expect(infoPlist).toContain(`<string>${fontFamily}.ttf</string>`);
        expect(project).toContain(`${fontFamily}.ttf in Resources`);
    });

    test('has the version of package.json', () => {
        expect(listMatches(project, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
    });
});
