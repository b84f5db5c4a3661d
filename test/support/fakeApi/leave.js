export function addLeaveRoutes() {}
