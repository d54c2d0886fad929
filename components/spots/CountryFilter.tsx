import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../services/i18n/formatter';
import type { Observation } from '../../services/places/observation';
import { summarizeCountries } from '../../services/spots/spotQuery';
import { useFormatter } from '../root/LocaleProvider';
import { Divider } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

interface Props {
  observations: Observation[];
  /** Null selects every country. */
  countryCode: string | null;
  onChange: (countryCode: string | null) => void;
}

function CountryOptions({ observations, countryCode: selectedCode, onChange }: Props) {
  const { t, formatCountry, formatDuration } = useFormatter();
  const options = [
    { countryCode: null, spotCount: observations.length, longestDurationS: null },
    ...summarizeCountries(observations),
  ];
  return (
    <View role="radiogroup" aria-label={t('spots.country.title')}>
      {options.map(({ countryCode, spotCount, longestDurationS }) => (
        <Touchable
          key={countryCode ?? 'all'}
          role="radio"
          aria-checked={countryCode === selectedCode}
          onPress={() => onChange(countryCode)}
        >
          <Divider />
          <ListRow
            title={countryCode === null ? t('spots.country.all') : formatCountry(countryCode)}
            detail={joinDetails(
              t('spots.country.spots', { count: spotCount }),
              longestDurationS !== null &&
                t('spots.country.longest', { duration: formatDuration(longestDurationS) }),
            )}
            trailing={countryCode === selectedCode && <Icon icon={Check} color="accent" />}
          />
        </Touchable>
      ))}
    </View>
  );
}

/** A chip that opens the list of the countries in `observations`. */
export function CountryFilter({ observations, countryCode, onChange }: Props) {
  const { t, formatCountry } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const country = countryCode === null ? t('spots.country.all') : formatCountry(countryCode);

  function selectCountry(selectedCode: string | null) {
    setIsOpen(false);
    onChange(selectedCode);
  }

  return (
    <View style={styles.filter}>
      <Chip
        icon={Globe}
        label={country}
        spokenLabel={t('spots.country.selected', { country })}
        isSelected={countryCode !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('spots.country.title')} onClose={() => setIsOpen(false)}>
          <CountryOptions
            observations={observations}
            countryCode={countryCode}
            onChange={selectCountry}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ filter: { maxWidth: '100%' } });
