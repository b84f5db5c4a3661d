import multipart from '@fastify/multipart';
import { MAX_FILE_BYTES, MAX_JSON_BODY_BYTES } from '@noonbell/domain/limits.js';
import { createTextSchema, idParamsSchema } from '@noonbell/domain/schemas/common.js';
import { leaveRequestSchema, newLeaveRequestSchema } from '@noonbell/domain/schemas/leave.js';
import { z } from 'zod';
import { ValidationError, parseInput } from '../../errors.js';
import { sendFile } from '../../files/sendFile.js';
import { createLeaveRequestWithFile } from './createRequest.js';
import { getAttachment } from './requestService.js';

const MAX_FILE_NAME_LENGTH = 255;
const MULTIPART_LIMITS = {
    fileSize: MAX_FILE_BYTES + 1,
    fieldSize: MAX_JSON_BODY_BYTES,
    files: 1,
    fields: 20,
};

// Multipart fields are text, so the flags arrive as "true" or "false".
const uploadSchema = newLeaveRequestSchema.safeExtend({
    startHalf: z.stringbool().default(false),
    endHalf: z.stringbool().default(false),
    fileName: createTextSchema(MAX_FILE_NAME_LENGTH),
});

function createFileError(message) {
    return new ValidationError([{ path: ['file'], message }]);
}

async function readUpload(request) {
    const part = await request.file().catch(error => {
        throw createFileError(error.message);
    });
    if (!part) {
        throw createFileError('A file part is required');
    }
    const fields = Object.entries(part.fields).map(([name, field]) => [name, field.value]);
    const input = { ...Object.fromEntries(fields), fileName: part.filename };
    return { ...parseInput(uploadSchema, input), stream: part.file };
}

// A phone reads the reply only after it has sent the whole body, so an unread body would stall it.
async function discardUnreadBody(request) {
    request.raw.unpipe().resume();
}

export async function registerAttachmentRoutes(app, { context }) {
    await app.register(multipart, { limits: MULTIPART_LIMITS });

    app.post(
        '/leave-requests/with-attachment',
        {
            onError: discardUnreadBody,
            schema: {
                summary: 'Request leave with an attachment',
                description:
                    'Multipart: the fields of POST /leave-requests, then one PDF, JPEG, PNG or HEIC file.',
                consumes: ['multipart/form-data'],
                response: { 200: leaveRequestSchema },
            },
        },
        async request =>
            createLeaveRequestWithFile(context, request.actor, await readUpload(request)),
    );

    app.get(
        '/leave-requests/:id/attachment',
        { schema: { summary: "Download a leave request's attachment", params: idParamsSchema } },
        async (request, reply) =>
            sendFile(
                context,
                reply,
                await getAttachment(context, request.actor, request.params.id),
            ),
    );
}
