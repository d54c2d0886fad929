import { useTranslation } from 'react-i18next';

import { useDatabase, useSetting } from '../root/appContext';
import { Card, Divider } from '../ui/Card';
import { Column } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { LanguagePicker } from './LanguagePicker';

const THEME_PREFERENCES = ['night', 'daylight', 'system'] as const;
const TIME_FORMATS = ['24', '12'] as const;

export function PreferencesCard() {
  const { t } = useTranslation();
  const { settings } = useDatabase();
  return (
    <Card>
      <Column gap="sm">
        <Text variant="bodyStrong">{t('more.language')}</Text>
        <LanguagePicker />
      </Column>
      <Divider />
      <Column gap="sm">
        <Text variant="bodyStrong">{t('more.appearance')}</Text>
        <SegmentedControl
          isFullWidth
          label={t('more.appearance')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`more.theme.${value}`) }))}
          value={useSetting('theme')}
          onChange={(theme) => settings.update({ theme })}
        />
        <Text variant="caption" color="muted">
          {t('more.appearanceHint')}
        </Text>
      </Column>
      <Divider />
      <Column gap="sm">
        <Text variant="bodyStrong">{t('more.timeFormat')}</Text>
        <SegmentedControl
          isFullWidth
          label={t('more.timeFormat')}
          options={TIME_FORMATS.map((value) => ({ value, label: `${value} h` }))}
          value={useSetting('timeFormat')}
          onChange={(timeFormat) => settings.update({ timeFormat })}
        />
      </Column>
    </Card>
  );
}
