import { z } from 'zod';
import { LANGUAGES } from '../languages.js';
import { countCodePoints, createTextSchema, defineRule, emailSchema, idSchema } from './common.js';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const PASSWORD_CODE_LENGTH = 6;
export const PASSWORD_CODE_LIFETIME_MINUTES = 10;

const PASSWORD_CODE_PATTERN = new RegExp(`^\\d{${PASSWORD_CODE_LENGTH}}$`);

// A code point takes up to two UTF-16 code units.
const currentPasswordSchema = z
    .string()
    .min(1)
    .max(2 * MAX_PASSWORD_LENGTH);

const newPasswordSchema = z
    .string()
    .refine(
        password => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
        defineRule({
            code: 'password_too_short',
            message: `Must have at least ${MIN_PASSWORD_LENGTH} characters`,
            values: { minLength: MIN_PASSWORD_LENGTH },
        }),
    )
    .refine(
        password => countCodePoints(password) <= MAX_PASSWORD_LENGTH,
        defineRule({
            code: 'too_long',
            message: `Must have at most ${MAX_PASSWORD_LENGTH} characters`,
            values: { maxLength: MAX_PASSWORD_LENGTH },
        }),
    );

// A code that was copied from a mail often includes whitespace.
const passwordCodeSchema = z
    .string()
    .overwrite(code => code.replace(/\s/g, ''))
    .refine(
        code => PASSWORD_CODE_PATTERN.test(code),
        defineRule({
            code: 'malformed_code',
            message: `Must have ${PASSWORD_CODE_LENGTH} digits`,
            values: { length: PASSWORD_CODE_LENGTH },
        }),
    );

export const loginSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const passwordCodeRequestSchema = z.object({
    email: emailSchema,
    language: z.enum(LANGUAGES).optional().describe("Of the mail. The default is the employee's."),
});

export const passwordResetSchema = z.object({
    email: emailSchema,
    code: passwordCodeSchema,
    newPassword: newPasswordSchema,
});

export const passwordChangeSchema = z.object({
    currentPassword: currentPasswordSchema,
    newPassword: newPasswordSchema,
});

export const companySelectionSchema = z.object({ companyId: idSchema });

export const ssoCompanySchema = z.object({ companyName: createTextSchema(200) });

export const ssoStartSchema = ssoCompanySchema.extend({
    codeChallenge: z
        .string()
        .regex(/^[\w-]{43}$/)
        .describe('The SHA-256 digest of codeVerifier, in base64url.'),
});

export const ssoAuthorizationSchema = z.object({ authorizationUrl: z.string() });

export const ssoRedemptionSchema = z.object({
    code: z.string().min(1).max(128),
    codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

export const tokenSchema = z.object({ token: z.string() });
