import type { WidgetService, WidgetTimeline } from '../../services/widget/widget';
import { createDevStore } from '../devStore';

export interface WidgetHostState {
  platform: 'ios' | 'android';
  isFailing: boolean;
  timeline: WidgetTimeline | null;
  writeCount: number;
}

export const widgetStore = createDevStore<WidgetHostState>('widget', {
  platform: 'ios',
  isFailing: false,
  timeline: null,
  writeCount: 0,
});

export const devWidget: WidgetService = {
  getPlatform: () => widgetStore.getState().platform,
  writeTimeline(timeline) {
    const { isFailing, writeCount } = widgetStore.getState();
    if (isFailing) return Promise.reject(new Error('Simulated failure of writeTimeline'));
    widgetStore.setState({ timeline, writeCount: writeCount + 1 });
    return Promise.resolve();
  },
};
