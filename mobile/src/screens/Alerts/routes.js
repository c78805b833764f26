export const ALERT_ROUTES = {};
