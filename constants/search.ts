/** Long enough for a map link. */
export const MAX_QUERY_LENGTH = 2000;
export const MAX_NAME_QUERY_LENGTH = 100;

export const MAX_TOWN_RESULTS = 15;
export const MAX_SUGGESTIONS = 8;

/** Pause in typing after which the online search starts. */
export const ONLINE_SEARCH_DELAY_MS = 400;
export const LOCATION_TIMEOUT_MS = 20_000;

/** Destinations that the empty search prefers, while they hold a badge. */
export const WELL_KNOWN_TOWN_KEYS = new Set([
  'town:3127461', // Burgos
  'town:2520600', // Cádiz
  'town:2411585', // Gibraltar
  'town:105343', // Jeddah
  'town:3118532', // León
  'town:360502', // Luxor
  'town:3114531', // Palencia
  'town:3109256', // Segovia
  'town:2467454', // Sfax
  'town:347863', // Siwa Oasis
  'town:3108681', // Soria
  'town:2530335', // Tangier
  'town:2510599', // Tarifa
  'town:3108126', // Teruel
  'town:3106672', // Valladolid
  'town:3104324', // Zaragoza
]);
