import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';

import { parseQuery, type QueryError } from '../../services/search/query';
import { createCoordinateRow } from '../../services/search/resultRows';
import { useFormatter } from '../root/LocaleProvider';
import { Notice } from '../ui/Notice';
import { NameResults } from './NameResults';
import { ResultSection, type PickerProps } from './ResultSection';
import { Suggestions } from './Suggestions';

/** Valid coordinates pass through these while they are typed, so they are shown as hints. */
const TRANSIENT_ERRORS: QueryError[] = ['incomplete', 'ambiguousSeparator'];

function QueryErrorNotice({ error }: { error: QueryError }) {
  const { t } = useFormatter();
  const isHint = TRANSIENT_ERRORS.includes(error);
  return (
    <View role="alert">
      <Notice
        tone={isHint ? 'info' : 'danger'}
        icon={isHint ? MapPin : TriangleAlert}
        title={t(`queryErrors.${error}.title`)}
        body={t(`queryErrors.${error}.body`)}
      />
    </View>
  );
}

/** Memoised, so that the field can show a keystroke before the deferred `text` reaches the rows. */
export const SearchResults = memo(function SearchResults({
  text,
  ...pickerProps
}: PickerProps & { text: string }) {
  const formatter = useFormatter();
  const query = parseQuery(text);
  switch (query.kind) {
    case 'empty':
      return <Suggestions {...pickerProps} />;
    case 'name':
      return <NameResults text={query.text} {...pickerProps} />;
    case 'coordinates':
      return (
        <ResultSection
          title={formatter.t('search.section.coordinates')}
          rows={[createCoordinateRow(query.coordinates, formatter)]}
          {...pickerProps}
        />
      );
    case 'invalid':
      return <QueryErrorNotice error={query.error} />;
  }
});
