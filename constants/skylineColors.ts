/** Colours of the skyline drawing, which is dark in both themes. */
export const SKYLINE_COLORS = {
  zenith: '#0B0E22',
  lowSky: '#3B2F5C',
  horizon: '#9A5740',
  sea: '#14305A',
} as const;
