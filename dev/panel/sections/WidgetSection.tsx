import { useStore } from 'zustand';

import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { WidgetView } from '../../../components/widget/WidgetView';
import { THEMES } from '../../../constants/theme';
import { WIDGET_SIZES } from '../../../constants/widget';
import { widgetStore } from '../../standIns/widget';
import { StoreChoice } from '../StoreChoice';

/** Like a home screen, this host knows only the timeline that the app last wrote. */
export default function WidgetSection() {
  const { timeline, writeCount } = useStore(widgetStore);
  return (
    <Card title="Home screen" style={{ backgroundColor: THEMES.night.line }} testID="widget-host">
      {timeline &&
        WIDGET_SIZES.map((size) => <WidgetView key={size} timeline={timeline} size={size} />)}
      <Text variant="caption" color="muted">
        writes: {writeCount}, snapshots: {timeline?.snapshots.length ?? 0}
      </Text>
      <StoreChoice store={widgetStore} field="platform" values={['ios', 'android']} />
      <StoreChoice store={widgetStore} field="isFailing" values={[false, true]} />
    </Card>
  );
}
