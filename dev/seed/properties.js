import { readFile } from 'node:fs/promises';
import { newPropertySchema } from '@lindero/domain/properties';
import { createProperty } from '@lindero/server/modules/properties/service';
import Papa from 'papaparse';

/** Returns the created properties by name. */
export async function seedProperties(context, admin) {
  const csv = await readFile(new URL('properties.csv', import.meta.url), 'utf8');
  const properties = {};
  for (const row of Papa.parse(csv, { header: true, delimiter: '|', skipEmptyLines: true }).data) {
    properties[row.name] = await createProperty(context, admin, newPropertySchema.parse(row));
  }
  return properties;
}
