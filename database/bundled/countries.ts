import type { LocalizedNames } from '../place';

/** Country names by ISO 3166-1 alpha-2 code. */
export const COUNTRY_NAMES = require('./countries.json') as Record<string, LocalizedNames>;
