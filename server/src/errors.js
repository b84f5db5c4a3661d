/**
 * A refusal that the caller can act on. HTTP and socket replies are {code, message, ...details};
 * the app translates `errors.<code>` with the details, and admin commands print the message.
 */
export class RequestError extends Error {
    constructor(statusCode, code, message, details = {}) {
        super(message);
        this.statusCode = statusCode;
        this.code = code;
        this.details = details;
    }

    toJSON() {
        return { code: this.code, message: this.message, ...this.details };
    }
}

/** Also the reply for a resource that exists but that the caller may not see. */
export class NotFoundError extends RequestError {
    constructor(resourceName) {
        super(404, 'not_found', `${resourceName} not found`);
    }
}

/** For a resource that the caller can see, or a role that they lack. It does not sign them out. */
export class ForbiddenError extends RequestError {
    constructor(message) {
        super(403, 'not_allowed', message);
    }
}

/** For a create whose client-generated id is stored with a different record. */
export class IdConflictError extends RequestError {
    constructor(resourceName, code = 'id_conflict') {
        super(409, code, `id belongs to another ${resourceName}`);
    }
}

/** issues is a list of zod issues, or of {path, message} in the same shape. */
export class ValidationError extends RequestError {
    constructor(issues) {
        const fields = issues
            .slice(0, 20)
            .map(issue => ({ field: issue.path.join('.') || 'body', message: issue.message }));
        const summary = fields.map(({ field, message }) => `${field}: ${message}`).join('; ');
        super(400, 'validation_failed', summary, { fields });
    }
}

/** Returns input parsed by schema, or throws a ValidationError that names the fields. */
export function parseInput(schema, input) {
    const result = schema.safeParse(input);
    if (!result.success) {
        throw new ValidationError(result.error.issues);
    }
    return result.data;
}
