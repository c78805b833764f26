/** A small invented organization in the format of portfolio.json, for the assistant's tests. */
import { DEFAULT_DOCUMENT_TYPES } from '@lindero/domain/document-types';

const REQUIRED_TYPE_KEYS = ['escritura', 'predial', 'poliza_seguro'];

/** Returns one object for each line of a `|`-separated table. An empty cell is null. */
function parseTable(table) {
  const [columns, ...rows] = table
    .trim()
    .split('\n')
    .map((line) => line.split('|').map((cell) => cell.trim()));
  const parseCell = (cell, column) => {
    if (!cell) return null;
    return /InDays$|Mxn$/.test(column) ? Number(cell) : cell;
  };
  return rows.map((cells) =>
    Object.fromEntries(columns.map((column, index) => [column, parseCell(cells[index], column)])),
  );
}

export const SAMPLE_PORTFOLIO = {
  users: parseTable(`
    key   | displayName    | role
    admin | Mariana Ríos   | admin
    diego | Diego Salas    | member
    lupe  | Guadalupe Mora | member`),
  documentTypes: [
    ...DEFAULT_DOCUMENT_TYPES.map(({ key, name, requiredFor, expires }) => ({
      key,
      name,
      requiredFor: REQUIRED_TYPE_KEYS.includes(key) ? requiredFor : [],
      expires,
    })),
    { key: 'anuncios', name: 'Permiso de anuncios', requiredFor: [], expires: true },
  ],
  properties: parseTable(`
    key     | name               | street           | municipality | state            | postalCode | cadastralKey | type       | archived
    fresnos | Plaza Los Fresnos  | Av. Patria 1420  | Zapopan      | Jalisco          | 45130      | 14-120-337   | comercial  |
    paz     | Local La Paz       | Calle Marsella 8 | Guadalajara  | Jalisco          | 44160      |              | comercial  |
    apodaca | Nave Apodaca       | Av. Acero 77     | Apodaca      | Nuevo León       | 66600      |              | industrial |
    huinala | Bodega Huinalá     | Av. Cobre 12     | Apodaca      | Nuevo León       | 66640      |              | industrial |
    niza    | Torre Niza         | Calle Niza 40    | Cuauhtémoc   | Ciudad de México | 06600      |              | oficinas   |
    marques | Terreno El Marqués | Camino Real 3    | Querétaro    | Querétaro        | 76240      |              | terreno    |
    fresno  | Local Fresnillo    | Calle Plata 5    | Zacatecas    | Zacatecas        | 98000      |              | comercial  | yes`),
  documents: parseTable(`
    propertyKey | typeKey                 | issuedInDays | expiresInDays | amountMxn
    fresnos     | escritura               | -900         |               |
    fresnos     | predial                 | -400         | -35           | 48000.50
    fresnos     | poliza_seguro           | -100         | 265           | 90000
    fresnos     | licencia_funcionamiento | -345         | 20            | 8950
    fresnos     | anuncios                | -200         | 165           |
    paz         | predial                 | -3           | 357           | 12874
    paz         | licencia_funcionamiento | -312         | 53            | 4100
    apodaca     | escritura               | -2000        |               |
    apodaca     | predial                 | -465         | -100          | 130000
    apodaca     | poliza_seguro           | -370         | -5            | 64200
    huinala     | escritura               | -700         |               |
    huinala     | predial                 | -280         | 85            | 70000
    niza        | escritura               | -3000        |               |
    niza        | predial                 | -10          | 355           | 410000
    niza        | poliza_seguro           | -60          | 305           | 220000
    niza        | avaluo                  | -30          | 150           | 96000000
    marques     | escritura               | -500         |               |
    marques     | predial                 | -361         | 4             | 6300
    fresno      | predial                 | -600         | -235          | 9000`),
  procedures: parseTable(`
    key         | propertyKey | title                  | kind       | stage               | ownerKey | dueInDays | costMxn
    licencia    | fresnos     | Refrendo de licencia   | renovacion | en_aprobacion       | diego    | 15        | 8950
    poliza      | apodaca     | Renovación de póliza   | renovacion | en_proceso          | diego    | -3        | 66000
    subdivision | marques     | Subdivisión del predio | tramite    | en_espera_autoridad | lupe     | 40        | 21000
    escritura   | paz         | Escrituración          | tramite    | en_aprobacion       | admin    | 70        | 150000
    avaluo      | niza        | Avalúo para el banco   | tramite    | concluido           | lupe     | -30       | 35000`),
  reviews: [
    {
      propertyKey: 'marques',
      name: 'Compra',
      items: [
        { label: 'Escritura inscrita', done: true },
        { label: 'Levantamiento topográfico', done: false },
        { label: 'Poderes del vendedor', done: false },
        { label: 'Factibilidad de servicios', done: false },
      ],
    },
    {
      propertyKey: 'niza',
      name: 'Financiamiento',
      items: [{ label: 'Estados financieros', done: true }],
    },
  ],
};
