export function addTaskRoutes() {}
