import { createPageSchema, successSchema } from '@noonbell/domain/schemas/common.js';
import {
    peopleQuerySchema,
    personSchema,
    profileSchema,
    profileUpdateSchema,
} from '@noonbell/domain/schemas/people.js';
import { getProfile, listPeople, updateProfile } from './service.js';

export default async function registerPeopleRoutes(app, { context }) {
    app.get(
        '/me',
        {
            config: { access: 'account' },
            schema: { summary: "Get the caller's profile", response: { 200: profileSchema } },
        },
        request => getProfile(context, request.session),
    );

    app.patch(
        '/me',
        {
            schema: {
                summary: "Set the language of the caller's mail",
                body: profileUpdateSchema,
                response: { 200: successSchema },
            },
        },
        async request => {
            await updateProfile(context, request.actor, request.body);
            return { ok: true };
        },
    );

    app.get(
        '/people',
        {
            schema: {
                summary: 'Search active colleagues by name',
                querystring: peopleQuerySchema,
                response: { 200: createPageSchema(personSchema) },
            },
        },
        request => listPeople(context, request.actor, request.query),
    );
}
