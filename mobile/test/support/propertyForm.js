import { pressControl, selectOption, typeText } from './interactions.js';

/** Opens the form of a new property, and fills its required fields for "Torre Niza". */
export async function fillPropertyForm() {
  await pressControl('Nuevo inmueble');
  await typeText('Nombre', 'Torre Niza');
  await pressControl('Oficinas');
  await typeText('Calle, número y colonia', 'Niza 45, Col. Juárez');
  await typeText('Municipio o alcaldía', 'Cuauhtémoc');
  await selectOption('Estado', 'Ciudad de México');
  await typeText('Código postal', '06600');
}
