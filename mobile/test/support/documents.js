import { screen } from '@testing-library/react-native';
import { pressControl } from './interactions.js';

/** Returns a one-page PDF whose text layer holds `lines`, which must have no parentheses. */
export function createTextPdfBytes(lines) {
  const content = `BT /F1 12 Tf 54 720 Td 28 TL ${lines.map((line) => `(${line}) '`).join(' ')} ET`;
  const font = '<</Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding>>';
  const objects = [
    '<</Type /Catalog /Pages 2 0 R>>',
    '<</Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 612 792]>>',
    `<</Type /Page /Parent 2 0 R /Contents 4 0 R /Resources <</Font <</F1 ${font}>>>>>>`,
    `<</Length ${content.length}>> stream\n${content}\nendstream`,
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj ${object} endobj`).join('\n');
  return Buffer.from(`%PDF-1.4\n${body}\ntrailer <</Root 1 0 R>>\n%%EOF`, 'latin1');
}

/** Goes from Portafolio to the viewer of the slot `title` of the fixtures' property. */
export async function openDocument(title) {
  await pressControl(/^Plaza Los Fresnos/);
  await pressControl(new RegExp(`^${title}`));
  await screen.findByText('Datos del documento');
}

export async function readDisplayedPdf(device) {
  const { props } = await screen.findByTestId('pdf-view');
  return device.blobs.get(props.uri).text();
}

/** A reconnection makes the app fetch what has changed on the server. */
export async function reconnectDevice(device) {
  await device.network.setIsConnected(false);
  await device.network.setIsConnected(true);
}
