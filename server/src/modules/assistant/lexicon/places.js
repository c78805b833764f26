import { splitWordList } from './patterns.js';

/** Informal names, in addition to the domain's STATE_ALIASES. */
export const STATE_NICKNAMES = {
  'Ciudad de México': 'd f, cdmex, ciudad mx, mexico city, capital pais',
  'Estado de México': 'estado mex, estado mx, edomx',
  'Nuevo León': 'n l, (nvo|n) leon',
  'Baja California': 'b c',
  'Baja California Sur': 'b c s, baja sur',
  'Quintana Roo': 'qroo',
  'San Luis Potosí': 'san luis, s l p',
};

/** State abbreviations that are also ordinary words. */
export const AMBIGUOUS_STATE_ALIASES = ['Sin', 'Son', 'Ver', 'Col', 'Camp', 'Tab', 'Tam', 'Mor'];

/**
 * Cities with their informal names. A city is recognized even where the organization has no
 * property, so that it is not taken for a misspelling of another name.
 */
export const CITY_NICKNAMES = {
  Acapulco: '',
  Apodaca: '',
  Azcapotzalco: 'azcapo',
  'Benito Juárez': 'bj',
  Cancún: 'cun',
  Celaya: '',
  'Ciudad Juárez': 'juarez',
  Coatzacoalcos: 'coatza',
  Cuernavaca: 'cuerna',
  Culiacán: 'cln',
  Ecatepec: '',
  Ensenada: '',
  'General Escobedo': 'escobedo',
  Guadalajara: 'gdl, guanatos',
  'Gustavo A. Madero': 'gam',
  Hermosillo: 'hmo, hillo',
  Irapuato: '',
  León: '',
  'Los Cabos': '',
  Manzanillo: '',
  Matamoros: '',
  Mazatlán: 'mzt',
  Mérida: 'mid',
  Metepec: '',
  Mexicali: 'mxl, mxli',
  Monterrey: 'mty, mtrey',
  Morelia: '',
  Naucalpan: '',
  Nezahualcóyotl: 'neza',
  Pachuca: '',
  'Playa del Carmen': '',
  'Puerto Vallarta': 'vallarta, pv',
  Reynosa: '',
  Saltillo: '',
  'San Nicolás de los Garza': 'san nico',
  'San Pedro Garza García': 'spgg',
  Tampico: '',
  Tepic: '',
  Tijuana: 'tj, tij',
  Tlalnepantla: 'tlalne',
  Tlajomulco: 'tlajo',
  Toluca: '',
  Torreón: 'trc',
  Tulum: '',
  'Tuxtla Gutiérrez': 'tuxtla',
  Villahermosa: 'vhsa',
  Xalapa: 'jalapa',
  Zapopan: '',
};

export const STREET_NOUNS = ['calle', 'avenida', 'boulevard', 'calzada', 'carretera'];

/** Words of a name that identify nothing by themselves. */
export const NAME_PARTICLES = new Set(
  splitWordList('san santa santo gran nuevo nueva ciudad general villa puerto y a en al'),
);
