/** MMKV instance ids. They differ from the live entry's, so a dev client keeps its real data. */
export const DEV_APP_STORAGE_ID = 'umbraline-dev';
export const DEV_PANEL_STORAGE_ID = 'umbraline-dev-panel';
