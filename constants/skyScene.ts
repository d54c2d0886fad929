/** Colours of the Sky screen's drawing, which are the same in both themes. */
export const SCENE_COLORS = {
  daySky: '#275DA8',
  dayMoon: '#1D4785',
  dayHaze: '#BBD9F5',
  dusk: '#3A2F66',
  afterglow: '#F2A65A',
  sunCenter: '#FFFCEF',
  sunLimb: '#FFDF8E',
  lowSunCenter: '#FFD98A',
  lowSunLimb: '#FFA53D',
  glare: '#FFFFFF',
} as const;

/** Opposite in luminance as well as hue, so that they differ in glare and without colour vision. */
export const GLASSES_BANNER_COLORS = {
  on: { fill: '#FFD23F', content: '#0B0D1A', border: '#0B0D1A' },
  off: { fill: '#07482B', content: '#FFFFFF', border: '#7FD8A8' },
} as const;
