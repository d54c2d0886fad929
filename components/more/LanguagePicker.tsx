import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LANGUAGE_ENDONYMS, LANGUAGES } from '../../constants/languages';
import { SPACING } from '../../constants/theme';
import { useDatabase, useSetting } from '../root/appContext';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';

export function LanguagePicker() {
  const { t } = useTranslation();
  const { settings } = useDatabase();
  const selectedLanguage = useSetting('language');
  return (
    <Row isWrapping role="radiogroup" aria-label={t('more.language')} style={styles.grid}>
      {LANGUAGES.map((language) => (
        <View key={language} style={styles.cell}>
          <Chip
            role="radio"
            label={LANGUAGE_ENDONYMS[language]}
            isSelected={language === selectedLanguage}
            onPress={() => settings.update({ language })}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { columnGap: SPACING.sm, rowGap: 2 },
  cell: { flexBasis: '40%', flexGrow: 1 },
});
