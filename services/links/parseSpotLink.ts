import { z } from 'zod';

import { EVENT_IDS } from '../../constants/eclipses';
import { positionSchema } from '../../database/place';
import { spotTextSchema } from '../../database/savedSpots';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Accepts a decimal comma and a typographic minus. Returns NaN for anything but a decimal. */
function parseDecimal(text: string): number {
  const normalized = text.replace(',', '.').replace(/^[-−–] ?/, '-');
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized) : NaN;
}

const decimalSchema = z.string().transform(parseDecimal);

const spotLinkSchema = z.object({
  lat: decimalSchema.pipe(positionSchema.shape.lat),
  lon: decimalSchema.pipe(positionSchema.shape.lon),
  event: z.enum(EVENT_IDS),
  name: spotTextSchema.shape.name.optional(),
  elevation: decimalSchema.pipe(positionSchema.shape.elevationM).optional(),
  /** The id of a saved spot. Only navigation inside the app sets it. */
  saved: z.string().optional(),
});

const PARAM_NAMES = spotLinkSchema.keyof().options;

export type SpotLink = z.infer<typeof spotLinkSchema>;
export type QueryParams = Partial<Record<string, string | string[]>>;

export interface SpotLinkError {
  param: keyof SpotLink;
  reason: 'missing' | 'repeated' | 'notNumber' | 'outOfRange' | 'unknownEvent' | 'tooLong';
}

function getInvalidReason(param: keyof SpotLink, issueCode: string): SpotLinkError['reason'] {
  if (param === 'event') return 'unknownEvent';
  if (param === 'name') return 'tooLong';
  return issueCode === 'invalid_type' ? 'notNumber' : 'outOfRange';
}

/** Validates the decoded query of a `/spot` link. Blank values count as absent. */
export function parseSpotLink(
  params: QueryParams,
): { link: SpotLink; error?: never } | { link?: never; error: SpotLinkError } {
  const values: Partial<Record<keyof SpotLink, string>> = {};
  for (const param of PARAM_NAMES) {
    const value = params[param];
    if (Array.isArray(value)) return { error: { param, reason: 'repeated' } };
    values[param] = value?.replace(/\s+/g, ' ').trim() || undefined;
  }

  const result = spotLinkSchema.safeParse(values);
  if (result.success) return { link: result.data };
  const issue = result.error.issues[0]!;
  const param = issue.path[0] as keyof SpotLink;
  const reason = values[param] === undefined ? 'missing' : getInvalidReason(param, issue.code);
  return { error: { param, reason } };
}
