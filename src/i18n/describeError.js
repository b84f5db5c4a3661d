import i18n from './i18n.js';

/** Translates an ApiError or an RTK Query error by its code, with its details as values. */
export function describeError(error) {
    return i18n.t([`errors.${error.code}`, 'errors.server_error'], {
        count: error.body?.count,
        replace: error.body ?? {},
    });
}

/** Translates a zod issue. Refinements carry their code through defineRule. */
export function describeIssue(issue) {
    if (issue.params?.code) {
        return i18n.t(`errors.${issue.params.code}`, issue.params.values);
    }
    if (issue.input === '' || issue.input === undefined || issue.input === null) {
        return i18n.t('errors.required');
    }
    return i18n.t(issue.format === 'email' ? 'errors.invalid_email' : 'errors.invalid_value');
}
