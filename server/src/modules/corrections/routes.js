import { createPageSchema, idParamsSchema } from '@noonbell/domain/schemas/common.js';
import {
    correctionCountsSchema,
    correctionInputSchema,
    correctionListQuerySchema,
    correctionSchema,
} from '@noonbell/domain/schemas/corrections.js';
import { decisionSchema } from '@noonbell/domain/schemas/decision.js';
import { getCorrection, getCorrectionCounts, listCorrections } from './reading.js';
import { cancelCorrection, createCorrection, decideCorrection } from './service.js';

export default async function registerCorrectionRoutes(app, { context }) {
    app.get(
        '/corrections',
        {
            schema: {
                summary: "List the caller's correction requests, or those awaiting their decision",
                querystring: correctionListQuerySchema,
                response: { 200: createPageSchema(correctionSchema) },
            },
        },
        request => listCorrections(context, request.actor, request.query),
    );

    app.get(
        '/corrections/counts',
        {
            schema: {
                summary: 'Count the pending correction requests that the caller made or decides',
                response: { 200: correctionCountsSchema },
            },
        },
        request => getCorrectionCounts(context, request.actor),
    );

    app.get(
        '/corrections/:id',
        {
            schema: {
                summary: 'Get a correction request',
                params: idParamsSchema,
                response: { 200: correctionSchema },
            },
        },
        request => getCorrection(context, request.actor, request.params.id),
    );

    app.post(
        '/corrections',
        {
            schema: {
                summary:
                    'Request a correction of one day, replacing a pending request for that day',
                body: correctionInputSchema,
                response: { 200: correctionSchema },
            },
        },
        request => createCorrection(context, request.actor, request.body),
    );

    app.post(
        '/corrections/:id/decision',
        {
            schema: {
                summary: 'Approve or reject a correction request',
                params: idParamsSchema,
                body: decisionSchema,
                response: { 200: correctionSchema },
            },
        },
        request => decideCorrection(context, request.actor, { ...request.body, ...request.params }),
    );

    app.post(
        '/corrections/:id/cancel',
        {
            schema: {
                summary: "Withdraw one of the caller's pending correction requests",
                params: idParamsSchema,
                response: { 200: correctionSchema },
            },
        },
        request => cancelCorrection(context, request.actor, request.params.id),
    );
}
