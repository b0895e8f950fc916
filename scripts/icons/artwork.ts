// SVG fragments of the icon. The visible square spans 0..100 on both axes;
// full-bleed fragments span -25..125, the extent of an Android adaptive icon.

import {
  colors,
  skyGradientOffsets,
  skyGradients,
} from '../../src/config/theme';

const [, UPPER_SKY_COLOR, LOWER_SKY_COLOR, HORIZON_COLOR] = skyGradients.dawn;

const HORIZON_Y = 53;
const SUN_CENTER_Y = 48;
const RAY_ANGLES_DEG = [-66, -33, 0, 33, 66];

const FULL_BLEED_WALLS = `M-25 62H43 M29 62V88H57 M43 88V125 M43 75H57V62H125
  M-25 75H15V125 M71 125V75H85V88H125`;
const LOGO_WALLS = 'M43 62H15V88H57 M71 75V88H85V62H57V75H29';

function drawStroke(pathData: string, paint: string): string {
  return `<path d="${pathData}" fill="none" stroke="${paint}" stroke-width="5.5"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawStops(
  offsets: readonly number[],
  stopColors: readonly string[],
): string {
  return stopColors
    .map(
      (color, index) =>
        `<stop offset="${offsets[index]}" stop-color="${color}"/>`,
    )
    .join('');
}

function drawSun(paint: string): string {
  const rays = RAY_ANGLES_DEG.map(
    (angleDeg) =>
      `<g transform="rotate(${angleDeg})">${drawStroke('M0 -28V-35', paint)}</g>`,
  );
  return `<g clip-path="url(#aboveHorizon)">
    <g transform="translate(50 ${SUN_CENTER_Y})">
      <circle r="20" fill="${paint}"/>${rays.join('')}
    </g>
  </g>`;
}

export const DEFINITIONS = `<defs>
  <clipPath id="aboveHorizon"><rect width="100" height="${HORIZON_Y}"/></clipPath>
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y2="${HORIZON_Y}">
    ${drawStops(skyGradientOffsets, skyGradients.dawn)}
  </linearGradient>
  <radialGradient id="glow">
    ${drawStops([0.35, 0.6, 1], [`${HORIZON_COLOR}99`, `${HORIZON_COLOR}33`, `${HORIZON_COLOR}00`])}
  </radialGradient>
  <linearGradient id="sun" gradientUnits="userSpaceOnUse" x2="0" y1="-20" y2="5">
    ${drawStops([0, 1], [colors.sun, colors.accent])}
  </linearGradient>
  <radialGradient id="walls" gradientUnits="userSpaceOnUse" cx="50" cy="${SUN_CENTER_Y}" r="72">
    ${drawStops([0.2, 0.45, 0.72, 1], [colors.sun, HORIZON_COLOR, LOWER_SKY_COLOR, UPPER_SKY_COLOR])}
  </radialGradient>
</defs>`;

export const BACKGROUND = `
  <rect x="-25" y="-25" width="150" height="150" fill="url(#sky)"/>
  <circle cx="50" cy="${SUN_CENTER_Y}" r="46" fill="url(#glow)"/>`;

export const FOREGROUND = `
  ${drawSun('url(#sun)')}
  <path d="M-25 ${HORIZON_Y}H125V125H-25Z" fill="${colors.background}"/>
  ${drawStroke(FULL_BLEED_WALLS, 'url(#walls)')}`;

export const LOGO =
  drawSun('url(#sun)') + drawStroke(LOGO_WALLS, 'url(#walls)');

export const MONOCHROME_LOGO =
  drawSun('white') + drawStroke(LOGO_WALLS, 'white');
