import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Text } from '../components/ui/Text';
import { WidgetInstructions } from '../components/widget/WidgetInstructions';
import { WidgetPreviews } from '../components/widget/WidgetPreviews';
import { WidgetTimerNotice } from '../components/widget/WidgetTimerNotice';

export default function WidgetRoute() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader hasBackButton title={t('more.widget')} />} testID="widget-screen">
      <Text color="muted">{t('widget.description')}</Text>
      <WidgetPreviews />
      <WidgetInstructions />
      <WidgetTimerNotice />
    </Screen>
  );
}
