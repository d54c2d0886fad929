import { useTranslation } from 'react-i18next';

import { SafetySummary } from '../components/safety/SafetySummary';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Text } from '../components/ui/Text';
import { TextSection } from '../components/ui/TextSection';

const TOPICS = ['choosing', 'using', 'optics', 'stillSunlight', 'pinhole', 'symptoms'] as const;

export default function SafetyRoute() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader hasBackButton title={t('safety.title')} />}
      testID="safety-screen"
    >
      <SafetySummary />
      {TOPICS.map((topic) => (
        <TextSection
          key={topic}
          title={t(`safety.guide.${topic}.title`)}
          body={t(`safety.guide.${topic}.body`)}
        />
      ))}
      <Text variant="footnote" color="muted">
        {t('safety.source')}
      </Text>
    </Screen>
  );
}
