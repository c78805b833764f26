import { AlertGroupScreen } from './AlertGroupScreen.js';
import { AlertsScreen } from './AlertsScreen.js';

export const ALERT_ROUTES = { Alerts: AlertsScreen, AlertGroup: AlertGroupScreen };
