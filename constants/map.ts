import { FONTS, type ThemeName } from './theme';

/** Zoom levels follow the web map convention: the world is 256 × 2^zoom points wide. */
export const WORLD_SIZE_AT_ZOOM_0 = 256;
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 13;
/** Shows a country-sized area, with both edges of the path. */
export const REGIONAL_ZOOM = 7;

/** Where markers overlap, the earlier kind is kept. */
export const MARKER_KINDS = ['selected', 'saved', 'best', 'great'] as const;

export type MarkerKind = (typeof MARKER_KINDS)[number];

export const MARKER_RADIUS = 8;
export const PIN_SIZE = { width: 28, height: 38 };

export const LABEL_FONTS = {
  selected: { fontFamily: FONTS.semibold, fontSize: 13, letterSpacing: 0 },
  city: { fontFamily: FONTS.semibold, fontSize: 11.5, letterSpacing: 0 },
  town: { fontFamily: FONTS.regular, fontSize: 11, letterSpacing: 0 },
  country: { fontFamily: FONTS.serif, fontSize: 11, letterSpacing: 1.6 },
  totality: { fontFamily: FONTS.semibold, fontSize: 10.5, letterSpacing: 0 },
  coverage: { fontFamily: FONTS.semibold, fontSize: 10.5, letterSpacing: 0 },
};

export type LabelKind = keyof typeof LABEL_FONTS;

/** In drawing order. */
export const OVERLAY_KINDS = [
  'partialLimit',
  'coverage',
  'minorDuration',
  'duration',
  'band',
  'centralLine',
] as const;

export type OverlayKind = (typeof OVERLAY_KINDS)[number];

export interface OverlayStyle {
  stroke: string;
  strokeWidth: number;
  dashPattern?: number[];
  fill?: string;
}

/** Each colour is "r, g, b". Nested translucent fills make the band deepen towards its centre. */
function createOverlayStyles(
  totality: string,
  tint: string,
  partial: string,
  tintOpacity: number,
): Record<OverlayKind, OverlayStyle> {
  return {
    partialLimit: { stroke: `rgba(${partial}, 0.7)`, strokeWidth: 1.2 },
    coverage: { stroke: `rgba(${partial}, 0.5)`, strokeWidth: 1, dashPattern: [2, 4] },
    minorDuration: { stroke: `rgba(${totality}, 0.22)`, strokeWidth: 0.7 },
    duration: {
      stroke: `rgba(${totality}, 0.4)`,
      strokeWidth: 0.8,
      fill: `rgba(${tint}, ${tintOpacity / 10})`,
    },
    band: {
      stroke: `rgba(${totality}, 0.95)`,
      strokeWidth: 1.4,
      fill: `rgba(${tint}, ${tintOpacity})`,
    },
    centralLine: { stroke: `rgba(${totality}, 0.95)`, strokeWidth: 1.3, dashPattern: [6, 5] },
  };
}

const NIGHT = {
  sea: '#0A1D48',
  land: '#2B2D3D',
  /** Lightens the band over the sea, which a gold fill would turn grey. */
  bandWash: 'rgba(120, 170, 235, 0.09)',
  coast: '#5A70A6',
  river: '#33569F',
  border: '#747893',
  labels: {
    selected: '#FFFFFF',
    city: '#F4F1E8',
    town: '#DEDDDC',
    country: '#ABB0C8',
    totality: '#F6C667',
    coverage: '#B9C2E6',
  },
  halo: '#151829',
  markers: { selected: '#FFFFFF', saved: '#7FD8A8', best: '#F6C667', great: '#F6C667' },
  markerOutline: '#14172A',
  pin: '#FF8A75',
  overlays: createOverlayStyles('246, 198, 103', '255, 165, 20', '185, 194, 230', 0.11),
};

export type MapColors = typeof NIGHT;

const DAYLIGHT: MapColors = {
  sea: '#97C6F0',
  land: '#F8F4E9',
  bandWash: 'rgba(255, 255, 255, 0.24)',
  coast: '#6E9FCB',
  river: '#7FB2E0',
  border: '#9C9587',
  labels: {
    selected: '#14172A',
    city: '#14172A',
    town: '#2C3044',
    country: '#565C76',
    totality: '#734900',
    coverage: '#3C4670',
  },
  halo: '#FCF9F0',
  markers: { selected: '#14172A', saved: '#17663F', best: '#8A5800', great: '#8A5800' },
  markerOutline: '#FFFFFF',
  pin: '#C8321F',
  overlays: createOverlayStyles('138, 88, 0', '250, 184, 60', '60, 70, 112', 0.22),
};

export const MAP_COLORS: Record<ThemeName, MapColors> = { night: NIGHT, daylight: DAYLIGHT };
