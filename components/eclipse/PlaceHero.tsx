import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type TextVariant } from '../../constants/theme';
import { joinDetails } from '../../services/i18n/formatter';
import type { Observation } from '../../services/places/observation';
import { useFormatter } from '../root/LocaleProvider';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsNarrowWindow } from '../ui/useIsNarrowWindow';
import { EclipseDrawing } from './EclipseDrawing';
import { VerdictBadges } from './VerdictBadges';

/** Steps the size down so that the longest word fits beside the drawing without breaking. */
function getNameVariant(name: string, isNarrow: boolean): TextVariant {
  const longestWordLength = Math.max(...name.split(/[ -]/).map((word) => word.length));
  const length = Math.max(longestWordLength, name.length / 2) + (isNarrow ? 2 : 0);
  if (length <= 9) return 'display';
  return length <= 12 ? 'title' : 'heading';
}

interface Props {
  observation: Observation;
  /** Makes the name a button. */
  onChangePlace?: () => void;
  /** Shown below the verdict. */
  children?: ReactNode;
}

/** A place's name, country, UTC offset and verdict beside its eclipse drawing. */
export function PlaceHero({ observation, onChangePlace, children }: Props) {
  const { t, formatPlaceName, formatCountry, formatUtcOffset } = useFormatter();
  const isNarrow = useIsNarrowWindow();
  const name = formatPlaceName(observation.place);
  const nameText = (
    <Text variant={getNameVariant(name, isNarrow)} role="heading" testID="place-name">
      {name}
    </Text>
  );
  return (
    <Row gap="sm" style={styles.hero}>
      <EclipseDrawing observation={observation} size={isNarrow ? 96 : 136} />
      <Column isFlexible gap="sm">
        <Column>
          {onChangePlace ? (
            <Touchable
              aria-label={t('eclipse.changePlace', { place: name })}
              onPress={onChangePlace}
            >
              <Row gap="xs">
                {nameText}
                <Icon icon={ChevronDown} />
              </Row>
            </Touchable>
          ) : (
            nameText
          )}
          <Text variant="caption" color="muted">
            {joinDetails(
              formatCountry(observation.place.countryCode),
              t('eclipse.localTime', { offset: formatUtcOffset(observation.utcOffsetMin) }),
            )}
          </Text>
        </Column>
        <VerdictBadges circumstances={observation.circumstances} />
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Reversed so that the text is painted over the corona, which overflows its drawing.
  hero: { flexDirection: 'row-reverse', paddingVertical: SPACING.xs },
});
