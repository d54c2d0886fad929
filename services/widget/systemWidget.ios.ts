import { createWidget } from 'expo-widgets';

import { WIDGET_NAME } from '../../constants/widget';
import { createEmptyTimeline } from './emptyTimeline';
import { CountdownLayout } from './ios/CountdownLayout';
import { listLayoutProps } from './ios/layoutProps';
import type { WidgetService } from './widget';

const [initialProps] = listLayoutProps(createEmptyTimeline('en', 0));

// The iOS build also evaluates this call, to embed a layout for use before the app's first launch.
const countdownWidget = createWidget(WIDGET_NAME, CountdownLayout, initialProps);

export const systemWidget: WidgetService = {
  getPlatform: () => 'ios',
  writeTimeline(timeline) {
    countdownWidget.updateTimeline(
      listLayoutProps(timeline).map((props) => ({ date: new Date(props.snapshot.startMs), props })),
    );
    return Promise.resolve();
  },
};
