import { shareAsync } from 'expo-sharing';
import { presentSystemView } from './appState.js';
import { files } from './files.js';

/** The receiving app shows the name of `filePath`. */
export function shareFile({ filePath, mimeType }) {
  return presentSystemView(() =>
    shareAsync(files.getUri(filePath), { mimeType, dialogTitle: 'Compartir' }),
  );
}
