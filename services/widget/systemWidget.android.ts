import { requireNativeModule } from 'expo';

import { WIDGET_NAME } from '../../constants/widget';
import type { WidgetService } from './widget';

/** Defined by CountdownWidgetModule.kt. */
interface CountdownWidgetModule {
  writeTimeline(timelineJson: string): Promise<void>;
}

export const systemWidget: WidgetService = {
  getPlatform: () => 'android',
  writeTimeline: (timeline) =>
    requireNativeModule<CountdownWidgetModule>(WIDGET_NAME).writeTimeline(JSON.stringify(timeline)),
};
