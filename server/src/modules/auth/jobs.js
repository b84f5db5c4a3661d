import { sendPasswordCode } from './passwordCodes.js';

const EXPIRING_TABLES = ['sessions', 'passwordCodes', 'ssoRequests', 'ssoCodes'];

async function deleteExpiredCredentials({ db, clock }) {
    const now = clock.now();
    for (const tableName of EXPIRING_TABLES) {
        await db.deleteFrom(tableName).where('expiresAt', '<=', now).execute();
    }
    await db.deleteFrom('rateLimits').where('expire', '<=', now.getTime()).execute();
}

export const jobHandlers = { sendPasswordCode, deleteExpiredCredentials };
export const jobSchedules = { deleteExpiredCredentials: '17 * * * *' };
