export const SLOT_STATUS_TONES = {
  vigente: 'success',
  por_vencer: 'warning',
  vencido: 'danger',
  faltante: 'neutral',
};

export const SLOT_STATUS_ICONS = {
  vigente: 'checkmark-circle',
  por_vencer: 'time',
  vencido: 'alert-circle',
  faltante: 'ellipse-outline',
};
