import type { WidgetService } from './widget';

/** Implemented by systemWidget.ios.ts and systemWidget.android.ts. */
export const systemWidget: WidgetService;
