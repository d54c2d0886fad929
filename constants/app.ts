export const APP_NAME = 'Umbraline';

/** The iOS bundle identifier and the Android application id. */
export const APP_ID = 'app.umbraline';

export const APP_SCHEME = 'umbraline';
