import { createAdmin, createProperty } from '../../../testing/fixtures.js';

async function createAccountWithProperty(server) {
  const admin = await createAdmin(server);
  await createProperty(admin, { name: 'Terreno La Loma', type: 'terreno' });
  return admin;
}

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
    login: createAccountWithProperty,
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
    },
  },
];
