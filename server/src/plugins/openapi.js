import swagger from '@fastify/swagger';
import { errorSchema } from '@noonbell/domain/schemas/common.js';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

function describeRoute(input) {
    const { access = 'employee' } = input.route.config ?? {};
    const schema = {
        ...input.schema,
        response: { default: errorSchema, ...input.schema?.response },
        security: access === 'public' ? [] : [{ bearerToken: [] }],
        'x-access': access,
        // The access test reads its list of routes from this document.
        hide: false,
    };
    return jsonSchemaTransform({ ...input, schema });
}

async function registerOpenApi(app) {
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Noonbell API', version: '1.0.0' },
            components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
        },
        transform: describeRoute,
    });
    app.get(
        '/openapi.json',
        { config: { access: 'public' }, schema: { summary: 'Get this document' } },
        async () => app.swagger(),
    );
}

export default fastifyPlugin(registerOpenApi);
