import { z } from 'zod';
import { DOCUMENT_CATEGORIES } from '../documents.js';
import { createTextSchema, idSchema, instantSchema } from './common.js';
import { createKeysetQuerySchema } from './paging.js';

export const periodSchema = z
    .string('Must be a month as YYYY-MM')
    .regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, 'Must be a month as YYYY-MM');

export const documentDetailsSchema = z.object({
    category: z.enum(DOCUMENT_CATEGORIES),
    title: createTextSchema(120),
    period: periodSchema.nullable().default(null),
});

export const documentSchema = z.object({
    id: z.string(),
    employeeId: z.string().nullable().describe('Null for a company-wide document.'),
    category: z.enum(DOCUMENT_CATEGORIES),
    title: z.string(),
    period: z.string().nullable(),
    contentType: z.string(),
    sizeBytes: z.number(),
    publishedAt: z.string(),
});

export const documentsQuerySchema = createKeysetQuerySchema([instantSchema, idSchema]);
