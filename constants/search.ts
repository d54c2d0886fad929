/** Long enough for a map link. */
export const MAX_QUERY_LENGTH = 2000;
export const MAX_NAME_QUERY_LENGTH = 100;

export const MAX_TOWN_RESULTS = 15;
export const MAX_SUGGESTIONS = 8;

/** Pause in typing after which the online search starts. */
export const ONLINE_SEARCH_DELAY_MS = 400;
export const LOCATION_TIMEOUT_MS = 20_000;
/** A fix with a larger uncertainty radius is reported as approximate. */
export const MAX_PRECISE_FIX_RADIUS_M = 500;
