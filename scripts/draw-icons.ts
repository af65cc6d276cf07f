import { writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';

const PRIMARY_COLOR = '#0B6470';

/** A calendar page with a heart, centered on the origin of a 100-unit canvas. */
const MARK = `
  <g fill="none" stroke="#fff" stroke-width="6" stroke-linecap="round">
    <rect x="-28" y="-25" width="56" height="55" rx="9"/>
    <path d="M-13 -31v10M13 -31v10M-28 -11h56"/>
  </g>
  <path fill="#fff" d="M0 21l-10.5 -10.5a7 7 0 1 1 10.5 -9.2a7 7 0 1 1 10.5 9.2z"/>`;

interface Artwork {
  markScale: number;
  /** Omit it for a transparent background. */
  cornerRadius?: number;
}

const TILE: Artwork = { markScale: 1, cornerRadius: 24 };

const IMAGES: Record<string, Artwork & { size: number }> = {
  // iOS rounds the corners itself.
  'apps/patient/assets/icon.png': { size: 1024, markScale: 0.95, cornerRadius: 0 },
  // Android may crop everything outside the central circle, 66 of 108 units wide.
  'apps/patient/assets/adaptive-icon.png': { size: 1024, markScale: 0.62 },
  'apps/patient/assets/notification-icon.png': { size: 96, markScale: 1.35 },
  'apps/patient/assets/splash-icon.png': { size: 512, ...TILE },
  'apps/patient-web/assets/favicon.png': { size: 96, ...TILE },
};

function drawSvg({ markScale, cornerRadius }: Artwork): string {
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${PRIMARY_COLOR}"/>`;
  const mark = `<g transform="translate(50 50) scale(${markScale})">${MARK}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${background}${mark}</svg>\n`;
}

for (const [path, { size, ...artwork }] of Object.entries(IMAGES)) {
  const renderer = new Resvg(drawSvg(artwork), { fitTo: { mode: 'width', value: size } });
  await writeFile(path, renderer.render().asPng());
}
await writeFile('apps/console/public/icon.svg', drawSvg(TILE));
