export function addNotificationRoutes() {}
