import { LegalSourceScreen } from '../Legal/LegalSourceScreen.js';
import { StatutesScreen } from '../Legal/StatutesScreen.js';
import { ChatScreen } from './ChatScreen.js';

export const CHAT_ROUTES = {
  Chat: ChatScreen,
  LegalSource: LegalSourceScreen,
  Statutes: StatutesScreen,
};
