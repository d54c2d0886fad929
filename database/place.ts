import { z } from 'zod';

import { LANGUAGES } from '../constants/languages';
import {
  MAX_ELEVATION_M,
  MAX_LATITUDE_DEG,
  MAX_LONGITUDE_DEG,
  MIN_ELEVATION_M,
} from '../constants/limits';
import { isKnownTimeZone } from './bundled/timeZones';

const localizedNamesSchema = z.record(z.enum(LANGUAGES), z.string());

const placeLabelSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('town'), names: localizedNamesSchema }),
  z.object({ kind: z.literal('nearTown'), names: localizedNamesSchema }),
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({ kind: z.literal('coordinates') }),
]);

export const positionSchema = z.object({
  lat: z.number().min(-MAX_LATITUDE_DEG).max(MAX_LATITUDE_DEG),
  lon: z.number().min(-MAX_LONGITUDE_DEG).max(MAX_LONGITUDE_DEG),
  elevationM: z.number().min(MIN_ELEVATION_M).max(MAX_ELEVATION_M),
  /** IANA name. The offset is looked up on use, so a stored place follows newer zone data. */
  timeZone: z.string().refine(isKnownTimeZone),
  /** ISO 3166-1 alpha-2, or null on the high seas. */
  countryCode: z.string().nullable(),
});

/** Self-contained, so that a stored place is displayed without the town table or zone shapes. */
export const placeSchema = positionSchema.extend({
  /** `town:<id>`, `spot:<uuid>` or `point:<lat>,<lon>`. */
  key: z.string(),
  label: placeLabelSchema,
});

export type LocalizedNames = z.infer<typeof localizedNamesSchema>;
export type Place = z.infer<typeof placeSchema>;
