/** Attribution lines, kept in the wording that their licences ask for. */
export const CREDITS = [
  { subject: 'predictions', text: 'Eclipse Predictions by Fred Espenak, NASA’s GSFC · ΔT: IERS' },
  { subject: 'places', text: 'GeoNames (CC BY 4.0) · Unicode CLDR' },
  {
    subject: 'sites',
    text: 'Pleiades (CC BY 3.0) · GeoNames (CC BY 4.0) · © OpenStreetMap contributors (ODbL)',
  },
  { subject: 'zones', text: '© OpenStreetMap contributors (ODbL) · IANA tz' },
  { subject: 'coasts', text: '© OpenStreetMap contributors (ODbL) · Natural Earth' },
  {
    subject: 'cloud',
    text: 'Contains modified Copernicus Climate Change Service information (ERA5)',
  },
  { subject: 'terrain', text: 'NASA/USGS SRTM30 · GTOPO30 · SRTM30_PLUS' },
  {
    subject: 'forecast',
    text: 'Open-Meteo.com (CC BY 4.0; averaged and interpolated) · GeoNames (CC BY 4.0)',
  },
  { subject: 'compass', text: 'World Magnetic Model 2025 (NOAA NCEI, British Geological Survey)' },
  { subject: 'fonts', text: 'Fraunces · Inter (SIL Open Font License)' },
] as const;
