import { SettingsScreen } from './SettingsScreen.js';

export const SETTINGS_ROUTES = { Settings: SettingsScreen };
