import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { WIDGET_COLORS } from '../../constants/widget';
import type { WidgetEntry } from '../../services/widget/widget';
import { Column, Row } from '../ui/Layout';
import { WidgetDrawingView } from './WidgetDrawingView';
import { WidgetText } from './WidgetText';

export function WidgetContacts({ snapshot, summary }: WidgetEntry) {
  return (
    <View style={styles.table}>
      <View style={styles.heading}>
        <WidgetText size={11} color="muted">
          {summary.contactsHeading}
        </WidgetText>
      </View>
      {summary.contacts.map(({ label, time, isVisible, glyph }, index) => {
        const isNext = index === snapshot.nextContactIndex;
        const color = isVisible ? 'text' : 'muted';
        return (
          <Row
            key={label}
            isFlexible
            accessible
            role="group"
            aria-label={`${isNext ? `${summary.nextContactLabel}: ` : ''}${label}, ${time}`}
            style={[styles.row, isNext && styles.nextRow]}
          >
            <WidgetDrawingView drawing={glyph} size={16} />
            <Column isFlexible>
              <WidgetText size={13} color={color} font={isNext ? 'semibold' : 'regular'}>
                {label}
              </WidgetText>
            </Column>
            <WidgetText
              size={13}
              color={isNext ? 'accent' : color}
              font={isVisible ? 'semibold' : 'regular'}
            >
              {time}
            </WidgetText>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { height: 170, marginHorizontal: 6, marginBottom: SPACING.sm },
  heading: {
    marginHorizontal: SPACING.sm,
    paddingTop: 7,
    paddingBottom: SPACING.xs,
    borderTopWidth: 1,
    borderColor: WIDGET_COLORS.line,
  },
  row: { gap: 10, paddingHorizontal: SPACING.sm, borderRadius: 10 },
  nextRow: { backgroundColor: WIDGET_COLORS.line },
});
