export const PROCEDURE_ROUTES = {};
