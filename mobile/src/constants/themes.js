const SHARED_COLORS = {
  brand: '#0F2E57',
  onDark: '#FFFFFF',
  onDarkSecondary: '#C9D8EC',
  onDarkFill: '#FFFFFF12',
  onDarkBorder: '#FFFFFF33',
  onDarkSuccess: '#63E2A0',
  viewerBackground: '#22334B',
  viewerControl: '#0B1524',
  countBadge: '#C8323C',
  paper: '#FFFFFF',
  transparent: 'transparent',
};

const BRAND_GRADIENT = ['#0F2E57', '#14406F', '#1B5290'];
const BUTTON_GRADIENT = ['#2F6DB5', '#1F5490'];

/** Each tone's text colour is also in `colors`, under the tone's name. */
function createTheme({ scheme, colors, tones, gradients, shadows }) {
  const toneColors = Object.entries(tones).map(([name, tone]) => [name, tone.text]);
  return {
    scheme,
    colors: { ...SHARED_COLORS, ...Object.fromEntries(toneColors), ...colors },
    tones,
    gradients: { brand: BRAND_GRADIENT, button: BUTTON_GRADIENT, ...gradients },
    shadows,
  };
}

// Fills are opaque, because Android draws a shadow through a translucent one.
export const THEMES = {
  light: createTheme({
    scheme: 'light',
    colors: {
      background: '#EEF4FC',
      glow: '#2668BA',
      card: '#FFFFFF',
      input: '#F2F7FC',
      border: '#0C182B14',
      text: '#0B1524',
      textSecondary: '#52617A',
      inverse: '#22334B',
      scrim: '#0B152480',
      highlight: '#FCEFD8',
    },
    tones: {
      accent: { text: '#17497F', fill: '#E1EDFB', border: '#8FB0D9', chart: '#2F6DB5' },
      success: { text: '#176B3D', fill: '#E0F3E7', border: '#8CC4A3', chart: '#2E9E5F' },
      warning: { text: '#8A5612', fill: '#FCEFD8', border: '#E0BC82', chart: '#EBA53A' },
      danger: { text: '#B92B35', fill: '#FCE9EA', border: '#E8A0A5', chart: '#D9434B' },
      neutral: { text: '#52617A', fill: '#E7F0F8', border: '#C3CEDC', chart: '#C3CEDC' },
    },
    gradients: { backdrop: ['#EEF4FC', '#E0EAF7'], hero: BRAND_GRADIENT, glowOpacity: 0.3 },
    shadows: { card: '0 8px 22px #14406F14', floating: '0 6px 20px #0F2E5733' },
  }),
  dark: createTheme({
    scheme: 'dark',
    colors: {
      background: '#090B0F',
      glow: '#2F6DB5',
      card: '#111419',
      input: '#171B22',
      border: '#FFFFFF17',
      text: '#F4F6F9',
      textSecondary: '#9AA6B6',
      inverse: '#263143',
      scrim: '#000000B3',
      highlight: '#4A3A1C',
    },
    tones: {
      accent: { text: '#8FC0FF', fill: '#17283F', border: '#35598A', chart: '#4C8DDB' },
      success: { text: '#6FDFA0', fill: '#162C23', border: '#2E6247', chart: '#2E9E5F' },
      warning: { text: '#FFC97E', fill: '#322818', border: '#70572C', chart: '#EBA53A' },
      danger: { text: '#FF8B8B', fill: '#351C20', border: '#763A40', chart: '#D9434B' },
      neutral: { text: '#9AA6B6', fill: '#1E232C', border: '#3A4350', chart: '#3A4350' },
    },
    gradients: {
      backdrop: ['#090B0F', '#040506'],
      hero: ['#0B1626', '#0F2340', '#14335C'],
      glowOpacity: 0.42,
    },
    shadows: { card: '0 8px 22px #00000040', floating: '0 6px 20px #00000099' },
  }),
};
