import { Resvg } from '@resvg/resvg-js';

import { CORONA_IMAGE_EXTENT } from '../../../constants/corona';
import { SKY_COLORS, THEMES } from '../../../constants/theme';
import { renderCoronaPng } from '../corona';
import { writeProjectFile } from '../step';

const SKY_SVG = `
  <radialGradient id="sky" r="0.75">
    <stop stop-color="${SKY_COLORS.twilight}"/>
    <stop offset="1" stop-color="${THEMES.night.background}"/>
  </radialGradient>
  <rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#sky)"/>`;

/** A diamond ring, for icons of which Android uses only the alpha channel. */
const SILHOUETTE_SVG = `
  <circle r="1" fill="none" stroke="#fff" stroke-width="0.2"/>
  <circle cx="0.71" cy="-0.71" r="0.34" fill="#fff"/>`;

/** `extent` is half the image's width, in solar radii. */
function writeImage(fileName: string, sizePx: number, extent: number, content: string): void {
  const viewBox = [-extent, -extent, 2 * extent, 2 * extent].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${content}</svg>`;
  writeProjectFile(`assets/${fileName}`, new Resvg(svg).render().asPng());
}

export function runStep(): void {
  const coronaPng = renderCoronaPng(1024);
  writeProjectFile('assets/corona.png', coronaPng);

  const totalitySvg = `
    <image x="${-CORONA_IMAGE_EXTENT}" y="${-CORONA_IMAGE_EXTENT}"
      width="${2 * CORONA_IMAGE_EXTENT}" height="${2 * CORONA_IMAGE_EXTENT}"
      href="data:image/png;base64,${coronaPng.toString('base64')}"/>
    <circle r="1.04" fill="${SKY_COLORS.moon}"/>`;
  writeImage('icon.png', 1024, 2.25, SKY_SVG + totalitySvg);
  writeImage('emblem.png', 768, 3.4, totalitySvg);
  writeImage('monochromeIcon.png', 432, 2.7, SILHOUETTE_SVG);
  writeImage('notificationIcon.png', 96, 1.3, SILHOUETTE_SVG);
}
