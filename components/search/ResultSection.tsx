import { Fragment } from 'react';

import type { EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import { getObservation } from '../../services/places/observation';
import type { ResultRow } from '../../services/search/resultRows';
import { Card, Divider } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { PlaceRow } from './PlaceRow';

export interface PickerProps {
  /** The event whose circumstances the rows show. */
  eventId: EventId;
  onPick: (place: Place) => void;
}

interface Props extends PickerProps {
  title: string;
  rows: ResultRow[];
}

/** A titled list of places. Renders nothing when `rows` is empty. */
export function ResultSection({ title, rows, eventId, onPick }: Props) {
  if (rows.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="captionStrong" color="muted" role="heading">
        {title}
      </Text>
      <Card padding="none">
        {rows.map(({ place, locality }, index) => (
          <Fragment key={place.key}>
            {index > 0 && <Divider />}
            <PlaceRow
              observation={getObservation(eventId, place)}
              locality={locality}
              onPick={onPick}
            />
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
