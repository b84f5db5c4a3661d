import { createHash, randomInt, randomUUID } from 'node:crypto';
import { createRefusal } from './refusal.js';

const company = {
    id: randomUUID(),
    name: 'Acme',
    timezone: 'Europe/Madrid',
    country: 'ES',
    workWeek: [1, 2, 3, 4, 5],
};
const team = { id: randomUUID(), name: 'Front desk' };

function createUser(fullName, role, manager) {
    const id = randomUUID();
    const email = `${fullName.split(' ')[0].toLowerCase()}@example.com`;
    const employee = {
        id,
        companyId: company.id,
        fullName,
        email,
        role,
        teamId: team.id,
        teamName: team.name,
        managerId: manager?.id ?? null,
        managerName: manager?.fullName ?? null,
        jobTitle: 'Receptionist',
        department: 'Guest services',
        contractHoursWeek: 40,
        startDate: '2020-01-06',
        language: 'en',
    };
    const account = { id: randomUUID(), email, signInMethod: 'password' };
    const profile = { account, employee, company, teams: [team], companies: [] };
    return { id, fullName, email, password: randomUUID(), profile };
}

function createSession(api, user) {
    const token = randomUUID();
    api.usersByToken.set(token, user);
    return { token };
}

/** The code that would be mailed to a user is in `user.mailedCode`. */
function addPasswordRoutes(api) {
    const findUser = email => Object.values(api.users).find(user => user.email === email);

    function signIn({ body }) {
        const user = findUser(body.email);
        if (user?.password !== body.password) {
            throw createRefusal(401, 'invalid_credentials');
        }
        return createSession(api, user);
    }

    function sendCode({ body }) {
        const user = findUser(body.email);
        if (user) {
            user.mailedCode = String(randomInt(100_000, 1_000_000));
        }
        return { ok: true };
    }

    function resetPassword({ body }) {
        const user = findUser(body.email);
        if (user?.mailedCode !== body.code) {
            throw createRefusal(400, 'invalid_code');
        }
        Object.assign(user, { password: body.newPassword, mailedCode: null });
        return createSession(api, user);
    }

    function changePassword({ user, body }) {
        if (user.password !== body.currentPassword) {
            throw createRefusal(400, 'wrong_password');
        }
        user.password = body.newPassword;
        return { ok: true };
    }

    api.addRoute('POST /auth/login', signIn, { isPublic: true });
    api.addRoute('POST /auth/password/code', sendCode, { isPublic: true });
    api.addRoute('POST /auth/password/reset', resetPassword, { isPublic: true });
    api.addRoute('POST /auth/password/change', changePassword);
}

/** Adds api.createSsoRedirect(user), the deep link that completes the latest SSO sign-in. */
function addSsoRoutes(api) {
    const grantsByCode = new Map();

    api.createSsoRedirect = user => {
        const code = randomUUID();
        const { codeChallenge } = api.listRequests('POST /auth/sso/start').at(-1).body;
        grantsByCode.set(code, { user, codeChallenge });
        return `com.noonbell.app:/sso?code=${code}`;
    };

    function startSso({ body }) {
        if (body.companyName !== company.name) {
            throw createRefusal(404, 'sso_not_configured');
        }
        return { authorizationUrl: 'https://login.example.com/authorize' };
    }

    function redeemCode({ body }) {
        const grant = grantsByCode.get(body.code);
        grantsByCode.delete(body.code);
        if (
            grant?.codeChallenge !==
            createHash('sha256').update(body.codeVerifier).digest('base64url')
        ) {
            throw createRefusal(400, 'sso_expired');
        }
        if (!grant.user.profile) {
            throw createRefusal(403, 'sso_not_linked', { email: grant.user.email });
        }
        grant.user.profile.account.signInMethod = 'sso';
        return createSession(api, grant.user);
    }

    api.addRoute('POST /auth/sso/start', startSso, { isPublic: true });
    api.addRoute('POST /auth/sso/token', redeemCode, { isPublic: true });
}

/** Adds api.users: {manager, employee, colleague}. */
export function addAuthRoutes(api) {
    const manager = createUser('Marta Ruiz', 'manager');
    api.users = {
        manager,
        employee: createUser('Eva Lund', 'employee', manager),
        colleague: createUser('Carlos Vega', 'employee', manager),
    };

    addPasswordRoutes(api);
    addSsoRoutes(api);
    api.addRoute('POST /auth/logout', ({ token }) => ({ ok: api.usersByToken.delete(token) }));
    api.addRoute('GET /me', ({ user }) => user.profile);
    api.addRoute('PATCH /me', ({ user, body }) => {
        user.profile.employee.language = body.language;
        return { ok: true };
    });
    api.addRoute('GET /people', () => ({
        items: Object.values(api.users).map(user => user.profile.employee),
        nextCursor: null,
    }));
}
