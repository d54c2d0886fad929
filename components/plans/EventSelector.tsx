import { EVENT_IDS } from '../../constants/eclipses';
import { useDatabase } from '../root/appContext';
import { useFormatter } from '../root/LocaleProvider';
import { SegmentedControl } from '../ui/SegmentedControl';
import { useEventId } from './useSelection';

export function EventSelector() {
  const { t, formatEventDate } = useFormatter();
  const { settings } = useDatabase();
  return (
    <SegmentedControl
      label={t('eclipse.selector')}
      options={EVENT_IDS.map((value) => ({ value, label: formatEventDate(value, 'short') }))}
      value={useEventId()}
      onChange={(eventOverride) => settings.update({ eventOverride })}
    />
  );
}
