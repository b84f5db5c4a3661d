export { buildBrowserApp as default } from '../support/browser.js';
