import { SKY_COLORS, type ThemeName } from './theme';

interface HorizonColors {
  zenith: string;
  midSky: string;
  lowSky: string;
  skyline: string;
  sun: string;
}

/** Horizon Check is used outdoors, so its Daylight sky is light too. */
export const HORIZON_COLORS: Record<ThemeName, HorizonColors> = {
  night: {
    zenith: '#0B0F28',
    midSky: '#282858',
    lowSky: '#86503F',
    skyline: '#1A1C36',
    sun: SKY_COLORS.sun,
  },
  daylight: {
    zenith: '#B7D3F0',
    midSky: '#DDE9F5',
    lowSky: '#FBE0B5',
    skyline: '#7F8BAE',
    sun: '#D67F00',
  },
};
