import { useRouter } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function SaveSpotHint() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card padding="list">
      <ListRow
        leading={<IconTile icon={MapPinPlus} />}
        title={t('spots.saved.hintTitle')}
        detail={t('spots.saved.hintBody')}
        onPress={() => router.navigate('/map')}
      />
    </Card>
  );
}
