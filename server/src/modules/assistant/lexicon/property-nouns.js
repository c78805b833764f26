/**
 * Common nouns for a property. `types` are the property types that the noun can describe, and the
 * first is the one that it selects. With `prefersName`, it selects the properties that have the
 * noun in their name, if any: "las plazas" are not all of the commercial properties.
 */
export const PROPERTY_NOUNS = [
  {
    singular: 'inmueble, propiedad, predio, sitio, sede, finca, establecimiento, unidad',
    plural: `inmuebles, propiedades, predios, sitios, sedes, fincas, establecimientos, unidades,
      ubicaciones, lugares, bienes (raices|inmuebles),
      (inventario|catalogo|padron) (inmuebles|propiedades)`,
    types: [],
  },
  {
    singular: 'bodega [industrial], nave [industrial], almacen, planta, fabrica, maquila[dora]',
    plural: `bodegas [industriales], naves [industriales], almacenes, plantas, fabricas,
      maquila[dora]s, [uso|giro] industrial[es]`,
    types: ['industrial'],
  },
  {
    singular: 'local [comercial], tienda, comercio, negocio',
    plural: `locales [comerciales], tiendas, comercios, negocios, [uso|giro] comercial[es], retail,
      puntos venta`,
    types: ['comercial'],
  },
  {
    singular: 'terreno, lote, baldio, parcela',
    plural: 'terrenos, lotes, baldios, parcelas',
    types: ['terreno'],
  },
  {
    singular: 'oficina, despacho, (edificio|torre) oficinas',
    plural: '[uso] oficinas [corporativas], despachos, (edificios|torres) oficinas',
    types: ['oficinas'],
  },
  {
    singular: `casa [habitacion], vivienda, departamento, depa, depto, dpto, condominio,
      edificio (departamentos|depas), (conjunto|unidad|edificio) habitacional`,
    plural: `casas [habitacion], viviendas, departamentos, depas, deptos, dptos, condominios,
      [uso|conjuntos|unidades|edificios] habitacional[es], residenciales`,
    types: ['habitacional'],
  },
  { singular: 'residencial', plural: 'uso residencial', types: ['habitacional'] },
  {
    singular: 'sucursal',
    plural: 'sucursales',
    types: ['comercial', 'oficinas'],
    prefersName: true,
  },
  {
    singular: 'plaza, plaza comercial, centro comercial',
    plural: 'plazas [comerciales], centros comerciales',
    types: ['comercial'],
    prefersName: true,
  },
  {
    singular: 'cedis, cedi, centro distribucion',
    plural: 'centros distribucion',
    types: ['industrial'],
    prefersName: true,
  },
  { singular: 'corporativo', plural: 'corporativos', types: ['oficinas'], prefersName: true },
  { singular: 'torre', plural: 'torres', types: ['oficinas', 'habitacional'], prefersName: true },
  { singular: 'edificio', plural: 'edificios', types: [], prefersName: true },
];
