/** Lengths are in points, on a Letter page. The colours are those of the app's light theme. */
export const PAGE = { width: 612, height: 792, margin: 44, contentTop: 48, contentBottom: 730 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export const COLORS = {
  text: '#0B1524',
  secondaryText: '#52617A',
  accentText: '#17497F',
  warningText: '#8A5612',
  dangerText: '#B92B35',
  accent: '#2F6DB5',
  panel: '#F2F7FC',
  track: '#E7F0F8',
  border: '#DFE5EE',
  heroStart: '#0F2E57',
  heroEnd: '#1B5290',
  heroText: '#FFFFFF',
  heroSecondaryText: '#C9DAF0',
  heroTrack: '#456A98',
  heroAccent: '#5BE09A',
};

export const STATUS_COLORS = {
  vigente: '#2E9E5F',
  por_vencer: '#EBA53A',
  vencido: '#D9434B',
  faltante: '#C3CEDC',
};

export const FONT_MODULES = {
  regular: 'inter-ui/web/Inter-Regular.woff2',
  semibold: 'inter-ui/web/Inter-SemiBold.woff2',
  extrabold: 'inter-ui/web/Inter-ExtraBold.woff2',
};

export const TEXT_STYLES = {
  heading: { font: 'extrabold', size: 13 },
  caption: { size: 8.5, color: COLORS.secondaryText },
};
