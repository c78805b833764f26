/** Usage: node dev/branding/generate-icons.js. Rewrites the PNG files in mobile/assets. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ASSETS_DIRECTORY = new URL('../../mobile/assets/', import.meta.url);
const LOGO_SIZE = 60;

const BACKGROUND = `
  <linearGradient id="background" x2="1" y2="1"><stop stop-color="#0F2E57"/><stop offset="1" stop-color="#1B5290"/></linearGradient>
  <rect width="100%" height="100%" fill="url(#background)"/>`;

// Android masks an adaptive or splash icon to a circle of about two thirds of its side.
const ICONS = [
  { fileName: 'icon.png', size: 1024, logoShare: 0.66, hasBackground: true },
  { fileName: 'adaptive-icon.png', size: 1024, logoShare: 0.46 },
  { fileName: 'monochrome-icon.png', size: 1024, logoShare: 0.46, pointColor: '#FFFFFF' },
  { fileName: 'splash-icon.png', size: 1024, logoShare: 0.5 },
  { fileName: 'notification-icon.png', size: 96, logoShare: 1, pointColor: '#FFFFFF' },
];

function buildIconSvg({ size, logoShare, hasBackground, pointColor = '#63E2A0' }) {
  const offset = (size * (1 - logoShare)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    ${hasBackground ? BACKGROUND : ''}
    <g fill="#FFFFFF" transform="translate(${offset} ${offset}) scale(${(size * logoShare) / LOGO_SIZE})">
      <path d="M12 8H28V32H48V52H12Z" fill="none" stroke="#FFFFFF" stroke-width="3.4" stroke-linejoin="round"/>
      <circle cx="12" cy="8" r="4"/><circle cx="28" cy="8" r="4"/>
      <circle cx="48" cy="52" r="4"/><circle cx="12" cy="52" r="4"/>
      <circle cx="48" cy="32" r="5.6" fill="${pointColor}"/>
    </g>
  </svg>`;
}

for (const icon of ICONS) {
  const image = sharp(Buffer.from(buildIconSvg(icon)));
  // The App Store rejects an icon with an alpha channel.
  if (icon.hasBackground) image.removeAlpha();
  await image.toFile(fileURLToPath(new URL(icon.fileName, ASSETS_DIRECTORY)));
}
