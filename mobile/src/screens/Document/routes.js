export const DOCUMENT_ROUTES = {};
