import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../support/browser.js';

export default defineConfig({
    globalSetup: './globalSetup.js',
    outputDir: '../../test-results',
    reporter: 'list',
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
        launchOptions: getLaunchOptions(),
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
    },
});
