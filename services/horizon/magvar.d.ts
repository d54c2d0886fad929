declare module 'magvar' {
  /** Declination in degrees, east positive. A numeric `when` would be read as a decimal year. */
  export function magvar(lat: number, lon: number, altitudeKm: number, when: Date): number;
}
