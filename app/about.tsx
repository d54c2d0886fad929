import { useTranslation } from 'react-i18next';

import { AppIdentity } from '../components/more/AppIdentity';
import { Card } from '../components/ui/Card';
import { ListRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Text } from '../components/ui/Text';
import { TextSection } from '../components/ui/TextSection';
import { CREDITS } from '../constants/credits';

export default function AboutRoute() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader hasBackButton title={t('about.title')} />} testID="about-screen">
      <AppIdentity />
      <TextSection title={t('about.privacy.title')} body={t('about.privacy.body')} />
      <TextSection title={t('about.accuracy.title')} body={t('about.accuracy.body')} />
      <Text variant="heading" role="heading">
        {t('about.credits')}
      </Text>
      <Card padding="list">
        {CREDITS.map(({ subject, text }) => (
          <ListRow key={subject} title={t(`about.subject.${subject}`)} detail={text} />
        ))}
      </Card>
    </Screen>
  );
}
