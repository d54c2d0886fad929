import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { ActivityIndicator } from 'react-native';

import { OPEN_METEO_URL } from '../../constants/weather';
import { createTownRow, listGeocodedRows } from '../../services/search/resultRows';
import { searchTowns } from '../../services/search/townSearch';
import { useFormatter } from '../root/LocaleProvider';
import { useDeviceActions } from '../root/useDeviceActions';
import { EmptyState } from '../ui/EmptyState';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { ResultSection, type PickerProps } from './ResultSection';
import { useOnlineSearch } from './useOnlineSearch';

/** The bundled towns that match `text`, followed by what the online search adds. */
export function NameResults({ text, ...pickerProps }: PickerProps & { text: string }) {
  const formatter = useFormatter();
  const { t, language } = formatter;
  const colors = useColors();
  const { openUrl } = useDeviceActions();
  const { towns, isApproximate } = useMemo(() => searchTowns(text, language), [text, language]);
  const onlineSearch = useOnlineSearch(text);
  const geocodedPlaces = onlineSearch?.data;
  const onlineRows = useMemo(
    () => listGeocodedRows(geocodedPlaces ?? [], towns),
    [geocodedPlaces, towns],
  );
  const isSearching = onlineSearch?.isPending === true;

  return (
    <>
      <ResultSection
        title={t(isApproximate ? 'search.section.similar' : 'search.section.towns')}
        rows={towns.map((town) => createTownRow(town, formatter))}
        {...pickerProps}
      />
      {isSearching && (
        <Row gap="sm" justify="center">
          <ActivityIndicator aria-hidden color={colors.muted} />
          <Text variant="caption" color="muted">
            {t('search.searching')}
          </Text>
        </Row>
      )}
      {onlineSearch?.isError && (
        <Notice
          tone="info"
          icon={CloudOff}
          title={t('search.unavailable.title')}
          body={t('search.unavailable.body')}
          action={{ label: t('common.retry'), onPress: () => void onlineSearch.refetch() }}
        />
      )}
      {onlineRows.length > 0 && (
        <Column>
          <ResultSection title={t('search.section.online')} rows={onlineRows} {...pickerProps} />
          <Touchable role="link" onPress={() => openUrl(OPEN_METEO_URL)}>
            <Text variant="footnote" color="accent" isCentered>
              Open-Meteo.com · GeoNames (CC BY 4.0)
            </Text>
          </Touchable>
        </Column>
      )}
      {!isSearching && towns.length + onlineRows.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('search.noResults.title')}
          body={t('search.noResults.body')}
        />
      )}
    </>
  );
}
