export function listStoredNotifications(context, employee) {
    return context.db
        .selectFrom('notifications')
        .select(['kind', 'params'])
        .where('employeeId', '=', employee.id)
        .orderBy('kind')
        .execute();
}

/** Returns the kinds of the employee's notifications in alphabetical order. */
export async function listNotificationKinds(context, employee) {
    return (await listStoredNotifications(context, employee)).map(({ kind }) => kind);
}
