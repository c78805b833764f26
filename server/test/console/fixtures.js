import { signInToConsole } from '@lindero/dev/testing/console-client';
import { createAdmin } from '@lindero/dev/testing/fixtures';

export const CSV_HEADER =
  'Nombre,Calle y número,Municipio,Estado,Código postal,Tipo,Clave catastral';

/** Returns the API client `admin` of a new organization, and its signed-in `consoleClient`. */
export async function createConsoleAdmin(server) {
  const admin = await createAdmin(server);
  return { admin, consoleClient: await signInToConsole(admin) };
}
