/** A Spanish noun is `{ singular, plural, isFeminine }`. */

export const createMasculineNoun = (singular, plural) => ({ singular, plural, isFeminine: false });
export const createFeminineNoun = (singular, plural) => ({ singular, plural, isFeminine: true });

export const DOCUMENT_NOUNS = {
  escritura: createFeminineNoun('escritura', 'escrituras'),
  predial: createMasculineNoun('predial', 'prediales'),
  agua: createMasculineNoun('recibo de agua', 'recibos de agua'),
  libertad_gravamen: createMasculineNoun(
    'certificado de libertad de gravamen',
    'certificados de libertad de gravamen',
  ),
  uso_suelo: createMasculineNoun('uso de suelo', 'usos de suelo'),
  licencia_funcionamiento: createFeminineNoun(
    'licencia de funcionamiento',
    'licencias de funcionamiento',
  ),
  proteccion_civil: createMasculineNoun(
    'documento de protección civil',
    'documentos de protección civil',
  ),
  seguridad_estructural: createFeminineNoun(
    'constancia de seguridad estructural',
    'constancias de seguridad estructural',
  ),
  poliza_seguro: createFeminineNoun('póliza de seguro', 'pólizas de seguro'),
  contrato_arrendamiento: createMasculineNoun(
    'contrato de arrendamiento',
    'contratos de arrendamiento',
  ),
  avaluo: createMasculineNoun('avalúo', 'avalúos'),
  licencia_construccion: createFeminineNoun(
    'licencia de construcción',
    'licencias de construcción',
  ),
  alineamiento: createMasculineNoun('alineamiento', 'alineamientos'),
  cedula_catastral: createFeminineNoun('cédula catastral', 'cédulas catastrales'),
};
