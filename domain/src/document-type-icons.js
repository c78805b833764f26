/** Ionicons names, shared by the phone and the web console. */
const DOCUMENT_TYPE_ICONS = {
  escritura: 'document-text-outline',
  predial: 'receipt-outline',
  agua: 'water-outline',
  libertad_gravamen: 'lock-open-outline',
  uso_suelo: 'map-outline',
  licencia_funcionamiento: 'ribbon-outline',
  proteccion_civil: 'flame-outline',
  seguridad_estructural: 'construct-outline',
  poliza_seguro: 'shield-checkmark-outline',
  contrato_arrendamiento: 'key-outline',
  avaluo: 'pricetag-outline',
  licencia_construccion: 'hammer-outline',
  alineamiento: 'git-commit-outline',
  cedula_catastral: 'grid-outline',
};

/** `typeKey` is null for an organization's own type. */
export function getDocumentTypeIcon(typeKey) {
  return DOCUMENT_TYPE_ICONS[typeKey] ?? 'document-outline';
}
