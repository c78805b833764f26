/**
 * The checklists that a review can start from. `typeKey` names the document type that supports an
 * item, or is null. They are product recommendations, not legal advice.
 */
export const REVIEW_CHECKLISTS = {
  compra: {
    name: 'Compra',
    items: [
      { typeKey: 'escritura', label: 'Escritura inscrita del vendedor' },
      { typeKey: 'libertad_gravamen', label: 'Certificado de libertad de gravamen reciente' },
      { typeKey: 'predial', label: 'Predial al corriente' },
      { typeKey: 'agua', label: 'Agua al corriente' },
      { typeKey: 'cedula_catastral', label: 'Cédula catastral' },
      { typeKey: 'uso_suelo', label: 'Uso de suelo compatible' },
      { typeKey: 'alineamiento', label: 'Alineamiento y número oficial' },
      { typeKey: 'avaluo', label: 'Avalúo vigente' },
      { typeKey: 'licencia_construccion', label: 'Licencia de construcción, si aplica' },
      { typeKey: 'seguridad_estructural', label: 'Dictamen estructural, si aplica' },
      { typeKey: 'contrato_arrendamiento', label: 'Arrendamientos en curso, si los hay' },
      { typeKey: null, label: 'Identificación y poderes del vendedor' },
      { typeKey: null, label: 'Cuotas de condominio al corriente, si aplica' },
    ],
  },
  arrendamiento: {
    name: 'Arrendamiento',
    items: [
      { typeKey: 'escritura', label: 'Escritura del arrendador' },
      { typeKey: 'predial', label: 'Predial al corriente' },
      { typeKey: 'agua', label: 'Agua al corriente' },
      { typeKey: 'uso_suelo', label: 'Uso de suelo compatible con el giro' },
      { typeKey: 'seguridad_estructural', label: 'Dictamen estructural, si aplica' },
      { typeKey: 'licencia_funcionamiento', label: 'Licencia de funcionamiento, si aplica' },
      { typeKey: 'proteccion_civil', label: 'Visto bueno de protección civil, si aplica' },
      { typeKey: 'poliza_seguro', label: 'Póliza de seguro vigente' },
      { typeKey: 'contrato_arrendamiento', label: 'Contrato firmado' },
      { typeKey: null, label: 'Identificación y poderes de las partes' },
      { typeKey: null, label: 'Garantía y acta de entrega' },
    ],
  },
  financiamiento: {
    name: 'Financiamiento',
    items: [
      { typeKey: 'escritura', label: 'Escritura inscrita' },
      { typeKey: 'libertad_gravamen', label: 'Certificado de libertad de gravamen reciente' },
      { typeKey: 'predial', label: 'Predial al corriente' },
      { typeKey: 'agua', label: 'Agua al corriente' },
      { typeKey: 'cedula_catastral', label: 'Cédula catastral' },
      { typeKey: 'uso_suelo', label: 'Uso de suelo' },
      { typeKey: 'alineamiento', label: 'Alineamiento y número oficial' },
      { typeKey: 'avaluo', label: 'Avalúo aceptado por el acreedor' },
      { typeKey: 'licencia_construccion', label: 'Licencia de construcción, si aplica' },
      { typeKey: 'poliza_seguro', label: 'Póliza con el acreedor como beneficiario' },
      { typeKey: 'contrato_arrendamiento', label: 'Arrendamientos en curso, si los hay' },
      { typeKey: null, label: 'Acta constitutiva y poderes' },
      { typeKey: null, label: 'Estados financieros' },
    ],
  },
};

export const REVIEW_CHECKLIST_KEYS = Object.keys(REVIEW_CHECKLISTS);

/** Returns the `{ label, typeId }` of each item of a checklist, with ids from `documentTypes`. */
export function buildChecklistItems(checklistKey, documentTypes) {
  return REVIEW_CHECKLISTS[checklistKey].items.map(({ typeKey, label }) => {
    // Custom types also have a null key.
    const documentType = documentTypes.find(({ key }) => key !== null && key === typeKey);
    return { label, typeId: documentType?.id ?? null };
  });
}
