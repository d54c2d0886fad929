export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

export const M_PER_KM = 1000;
export const RAD_PER_DEG = Math.PI / 180;

/** WGS84 defining parameters. */
export const EARTH_EQUATORIAL_RADIUS_KM = 6378.137;
export const EARTH_FLATTENING = 1 / 298.257223563;

export const EARTH_MEAN_RADIUS_KM = EARTH_EQUATORIAL_RADIUS_KM * (1 - EARTH_FLATTENING / 3);
export const KM_PER_DEG = EARTH_MEAN_RADIUS_KM * RAD_PER_DEG;
