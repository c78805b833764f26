import { UploadsScreen } from './UploadsScreen.js';

export const UPLOAD_ROUTES = { Uploads: UploadsScreen };
