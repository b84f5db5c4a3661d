import { z } from 'zod';
import { createOptionalTextSchema } from './common.js';

const MAX_REASON_LENGTH = 500;

/** A manager's decision on a leave request or a correction request. */
export const decisionSchema = z.object({
    status: z.enum(['approved', 'rejected']),
    reason: createOptionalTextSchema(MAX_REASON_LENGTH).default(''),
});
