import { loadConfig } from '../../server/src/config.js';
import { startServer } from '../../server/src/server.js';

/**
 * Starts the server and then the browser entry, through serveApp(apiUrl) -> {url, stop}. SSO may use
 * a provider on plain HTTP, and returns to the browser entry. Returns the server with `appUrl`.
 */
export async function startLocalServer(variables, serveApp) {
    const config = loadConfig(variables);
    const sso = { allowInsecureRequests: true };
    const server = await startServer(config, { sso });
    const browserApp = await serveApp(server.url);
    // Both ports are known only after listening.
    config.publicUrl = server.url;
    sso.appRedirectUrl = new URL('sso', browserApp.url).href;

    async function stop() {
        await browserApp.stop();
        await server.stop();
    }

    return { ...server, appUrl: browserApp.url, stop };
}
