import { createPropertyLogin } from '../document-accounts.js';

export const SCENARIOS = [
  {
    name: 'detail',
    async run(phone) {
      await phone.press(/^Plaza Los Fresnos/);
      await phone.capture('property');
      await phone.press('Actividad', 'tab');
      await phone.waitForText('Creó el inmueble');
      await phone.capture('property-activity');
      await phone.press('Opciones del inmueble');
      await phone.capture('property-menu');
      await phone.press('Documentos requeridos');
      await phone.capture('property-requirements');
    },
  },
  {
    name: 'changes',
    login: createPropertyLogin(() => {}, { name: 'Terreno La Loma', type: 'terreno' }),
    async run(phone) {
      await phone.press(/^Terreno La Loma/);
      await phone.press(/^Uso de suelo/);
      await phone.capture('slot-menu');
      await phone.press('Marcar «No aplica»');
      await phone.type('Motivo', 'Predio rústico sin actividad');
      await phone.capture('slot-not-applicable');
      await phone.press('Marcar «No aplica»');
      await phone.press('Opciones del inmueble');
      await phone.press('Archivar inmueble');
      await phone.capture('property-archive-dialog');
      await phone.press('Archivar');
      await phone.waitForText('solo lectura');
      await phone.capture('property-archived');
      await phone.press('Regresar');
      await phone.capture('portfolio-all-archived');
    },
  },
  {
    name: 'failures',
    async run(phone) {
      await phone.press(/^Plaza Los Fresnos/);
      await phone.failRequests(/properties/);
      await phone.press('Actividad', 'tab');
      await phone.waitForText('Reintentar');
      await phone.capture('property-activity-error');
      await phone.stallRequests(/activity/);
      await phone.press('Reintentar');
      await phone.capture('property-activity-loading');
      await phone.press('Opciones del inmueble');
      await phone.press('Editar inmueble');
      await phone.press('Guardar inmueble');
      await phone.waitForText('No pudimos conectar');
      await phone.capture('property-form-failed');
      await phone.stallRequests(/properties/);
      await phone.press('Guardar inmueble');
      await phone.capture('property-form-saving');
    },
  },
];
