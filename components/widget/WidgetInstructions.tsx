import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pointer from 'lucide-react-native/icons/pointer';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { useServices } from '../root/appContext';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function WidgetInstructions() {
  const { t } = useTranslation();
  const platform = useServices().widget.getPlatform();
  const steps = [
    { icon: Pointer, text: t('widget.howTo.hold') },
    { icon: Search, text: t(`widget.howTo.${platform}.find`) },
    { icon: LayoutGrid, text: t(`widget.howTo.${platform}.add`) },
  ];
  return (
    <Card title={t('widget.howTo.title')}>
      {steps.map(({ icon, text }) => (
        <Row key={text} gap="md">
          <IconTile icon={icon} />
          <Text>{text}</Text>
        </Row>
      ))}
    </Card>
  );
}
