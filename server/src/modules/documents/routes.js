import { createPageSchema, idParamsSchema } from '@noonbell/domain/schemas/common.js';
import { documentSchema, documentsQuerySchema } from '@noonbell/domain/schemas/documents.js';
import { sendFile } from '../../files/sendFile.js';
import { getDocumentFile, listDocuments } from './service.js';

export default async function registerDocumentRoutes(app, { context }) {
    app.get(
        '/documents',
        {
            schema: {
                summary: "List the caller's own and the company-wide documents, latest first",
                querystring: documentsQuerySchema,
                response: { 200: createPageSchema(documentSchema) },
            },
        },
        request => listDocuments(context, request.actor, request.query),
    );

    app.get(
        '/documents/:id/file',
        { schema: { summary: "Download a document's file", params: idParamsSchema } },
        async (request, reply) => {
            const file = await getDocumentFile(context, request.actor, request.params.id);
            return sendFile(context, reply, file);
        },
    );
}
