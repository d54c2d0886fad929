export const MAX_LATITUDE_DEG = 90;
export const MAX_LONGITUDE_DEG = 180;

/** In links and place keys. Five decimals are about one metre. */
export const COORDINATE_DECIMALS = 5;

/** A fix with a larger uncertainty radius is approximate, and cannot confirm totality. */
export const MAX_FIX_ACCURACY_M = 500;

/** Accepted observer elevations: from below the lowest land to above airliner altitude. */
export const MIN_ELEVATION_M = -500;
export const MAX_ELEVATION_M = 20_000;

export const MAX_SPOT_NAME_LENGTH = 60;
export const MAX_SPOT_NOTE_LENGTH = 500;

export const MIN_COMPARISON_SIZE = 2;
export const MAX_COMPARISON_SIZE = 5;

export const REQUEST_TIMEOUT_MS = 8000;
