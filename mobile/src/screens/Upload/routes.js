export const UPLOAD_ROUTES = {};
