import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';

import { MAX_COMPACT_FONT_SCALE } from '../../constants/theme';
import type { VisibleCircumstances } from '../../services/eclipse';
import { joinDetails } from '../../services/i18n/formatter';
import type { Observation } from '../../services/places/observation';
import type { ForecastOutlook } from '../../services/weather/cloudOutlook';
import { useFormatter } from '../root/LocaleProvider';
import { Button } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { CardHeading } from './CardHeading';
import { HourlyRows } from './HourlyRows';
import { HourlyStrip } from './HourlyStrip';

interface Props {
  observation: Observation;
  circumstances: VisibleCircumstances;
  outlook: ForecastOutlook;
}

export function HourlyCard({ observation, circumstances, outlook }: Props) {
  const { t, formatTime, formatUtcOffset } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { utcOffsetMin } = observation;
  const { hours } = outlook.forecast;
  // At this scale C2 and C3 lie under the glyph of the maximum.
  const markers = circumstances.milestones.filter(
    ({ id, isVisible }) => isVisible && id !== 'c2' && id !== 'c3',
  );
  return (
    <Card>
      <CardHeading
        title={t('forecast.hourly.title')}
        subtitle={joinDetails(
          t('forecast.hourly.subtitle'),
          t('eclipse.localTime', { offset: formatUtcOffset(utcOffsetMin) }),
        )}
      />
      <HourlyStrip
        observation={observation}
        circumstances={circumstances}
        hours={hours}
        markers={markers}
      />
      <Divider />
      <Row align="flex-start" gap="sm">
        {markers.map(({ id, timeMs }) => (
          <Column key={id} accessible isFlexible align="center">
            <Text
              variant="captionStrong"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              color={id === circumstances.visiblePeak.id ? 'accent' : 'text'}
            >
              {formatTime(timeMs, utcOffsetMin)}
            </Text>
            <Text variant="footnote" color="muted" isCentered>
              {t(`eclipse.milestone.${id}`)}
            </Text>
          </Column>
        ))}
      </Row>
      <Button
        variant="secondary"
        icon={isExpanded ? ChevronUp : ChevronDown}
        label={t(isExpanded ? 'forecast.hourly.collapse' : 'forecast.hourly.expand')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <HourlyRows hours={hours} utcOffsetMin={utcOffsetMin} maxMs={circumstances.max} />
      )}
    </Card>
  );
}
