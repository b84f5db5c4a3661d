import { randomUUID } from 'node:crypto';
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

/** Adds api.users: {manager, employee, colleague}. */
export function addAuthRoutes(api) {
    const manager = createUser('Marta Ruiz', 'manager');
    api.users = {
        manager,
        employee: createUser('Eva Lund', 'employee', manager),
        colleague: createUser('Carlos Vega', 'employee', manager),
    };

    function signIn({ body }) {
        const user = Object.values(api.users).find(({ email }) => email === body.email);
        if (user?.password !== body.password) {
            throw createRefusal(401, 'invalid_credentials');
        }
        const token = randomUUID();
        api.usersByToken.set(token, user);
        return { token };
    }

    api.addRoute('POST /auth/login', signIn, { isPublic: true });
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
