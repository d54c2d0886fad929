import { APP_SCHEME } from './app';
import { THEMES } from './theme';

export const WIDGET_SIZES = ['small', 'medium', 'large'] as const;

export type WidgetSize = (typeof WIDGET_SIZES)[number];

/** The WidgetKit kind on iOS and the Expo module name on Android. */
export const WIDGET_NAME = 'CountdownWidget';

export const WIDGET_HOME_URL = `${APP_SCHEME}:///`;

/** Half the width of the widget's corona image, in solar radii. */
export const WIDGET_CORONA_EXTENT = 2.5;

/** The widget is a night sky in both themes. */
export const WIDGET_COLORS = {
  backgroundTop: '#171C38',
  backgroundBottom: THEMES.night.background,
  text: THEMES.night.text,
  muted: THEMES.night.muted,
  accent: THEMES.night.accent,
  line: THEMES.night.line,
};

/** The sky behind a partial eclipse, and behind one that the horizon cuts. */
export const WIDGET_SKY_COLORS = { day: '#20264F', dusk: '#5A3340' };
