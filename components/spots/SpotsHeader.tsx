import type { ReactNode } from 'react';

import type { EventId } from '../../constants/eclipses';
import { useFormatter } from '../root/LocaleProvider';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Unlike ScreenHeader, it wraps `filter` below the title when large text leaves no room. */
export function SpotsHeader({ eventId, filter }: { eventId: EventId; filter: ReactNode }) {
  const { t, formatEventDate } = useFormatter();
  return (
    <Column>
      <Row isWrapping justify="space-between">
        <Text variant="display" role="heading">
          {t('common.tabs.spots')}
        </Text>
        {filter}
      </Row>
      <Text variant="caption" color="muted">
        {t('spots.subtitle', { date: formatEventDate(eventId, 'long') })}
      </Text>
    </Column>
  );
}
