export function addDocumentRoutes() {}
