import { DocumentScreen } from './DocumentScreen.js';
import { TrashScreen } from './TrashScreen.js';

export const DOCUMENT_ROUTES = { Document: DocumentScreen, Trash: TrashScreen };
