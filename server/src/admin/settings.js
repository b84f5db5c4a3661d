import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { ConfigError, loadConfig } from '../config.js';
import { closeContext, createContext } from '../context.js';
import { createLogger } from '../logger.js';

async function readSettingsFile(settingsPath) {
    return parseEnv(new TextDecoder().decode(await readFile(settingsPath)));
}

async function openContext(config) {
    const logger = createLogger(config.logLevel, process.stderr);
    try {
        return await createContext(config, { logger });
    } catch (cause) {
        const reason = cause.message || cause.code;
        throw new ConfigError(`Cannot use the database in DATABASE_URL: ${reason}`, { cause });
    }
}

/** Calls operation with a context. Environment variables override the file at settingsPath. */
export async function runWithConfiguredContext(settingsPath, operation) {
    const fileSettings = settingsPath ? await readSettingsFile(settingsPath) : {};
    const context = await openContext(loadConfig({ ...fileSettings, ...process.env }));
    try {
        return await operation(context);
    } finally {
        await closeContext(context);
    }
}
