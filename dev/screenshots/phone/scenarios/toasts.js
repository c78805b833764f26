import { createPropertyLogin, fileLicence } from '../document-accounts.js';
import { SMALL_VIEWPORT } from '../phone.js';

export const SCENARIOS = [
  {
    name: 'positions',
    login: createPropertyLogin((admin, property) => fileLicence(admin, property)),
    viewport: SMALL_VIEWPORT,
    async run(phone) {
      await phone.press(/^Plaza Los Fresnos/);
      await phone.press('Opciones del inmueble');
      await phone.press('Documentos requeridos');
      await phone.failRequests(/slots/);
      await phone.press('Recibo de agua', 'switch');
      await phone.waitForText('No pudimos conectar');
      await phone.capture('toast-sheet');
      await phone.press('Cerrar');
      await phone.press(/^Licencia de funcionamiento/);
      await phone.press('Descargar');
      await phone.waitForText(/sin conexión/);
      await phone.capture('toast-action-bar');
      await phone.press('Opciones del documento');
      await phone.press(/^Eliminar/);
      await phone.waitForText('Deshacer');
      await phone.capture('toast-screen');
      await phone.press('Regresar');
      await phone.capture('toast-tab');
    },
  },
];
