import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { WIDGET_COLORS, type WidgetSize } from '../../constants/widget';
import {
  getCurrentEntry,
  type WidgetEntry,
  type WidgetTimeline,
} from '../../services/widget/widget';
import { useClockValue } from '../root/useClockValue';
import { Column } from '../ui/Layout';
import { WidgetContacts } from './WidgetContacts';
import { WidgetCountdown } from './WidgetCountdown';
import { WidgetDrawingView } from './WidgetDrawingView';
import { WidgetText } from './WidgetText';

const FRAME_SIZES = {
  small: { width: 158, height: 158 },
  medium: { width: 329, height: 158 },
  large: { width: 329, height: 344 },
};

/** `poster` is the large size when there are no contacts to list. */
const DRAWING_SIZES = { small: 48, wide: 140, poster: 220 };

function Sky() {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={WIDGET_COLORS.backgroundTop} />
            <Stop offset={1} stopColor={WIDGET_COLORS.backgroundBottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function Header({
  snapshot,
  summary,
  layout,
}: WidgetEntry & { layout: keyof typeof DRAWING_SIZES }) {
  const isSmall = layout === 'small';
  const drawingInset = layout === 'wide' && styles.wideDrawingInset;
  return (
    <Column isFlexible>
      <View
        accessible
        role="img"
        aria-label={summary.drawingLabel}
        style={[styles.drawing, styles[`${layout}Drawing`]]}
      >
        <WidgetDrawingView drawing={summary.drawing} size={DRAWING_SIZES[layout]} />
      </View>
      <Column accessible isFlexible justify="space-between" style={styles.text}>
        <View style={[drawingInset, isSmall && styles.smallHeading]}>
          <WidgetText
            size={isSmall ? summary.smallNameSize : summary.wideNameSize}
            font="serif"
            maxLines={/[ -]/.test(summary.cityName) ? 2 : 1}
            testID="widget-name"
          >
            {summary.cityName}
          </WidgetText>
          <WidgetText size={11} color="accent">
            {snapshot.status + (isSmall ? '' : snapshot.statusSuffix)}
          </WidgetText>
        </View>
        <View>
          <View style={drawingInset}>
            <WidgetCountdown snapshot={snapshot} isSmall={isSmall} />
          </View>
          <WidgetText size={11} color="muted">
            {snapshot.footnote + (isSmall ? '' : snapshot.footnoteSuffix)}
          </WidgetText>
        </View>
      </Column>
    </Column>
  );
}

interface Props {
  timeline: WidgetTimeline;
  size: WidgetSize;
  /** Every size is scaled down by the factor that fits the widest into this width. */
  maxWidth?: number;
}

/** Draws the current entry of `timeline` as the home screen does. */
export function WidgetView({ timeline, size, maxWidth = Infinity }: Props) {
  const startMs = useClockValue((nowMs) => getCurrentEntry(timeline, nowMs).snapshot.startMs);
  const entry = getCurrentEntry(timeline, startMs);
  const hasContacts = size === 'large' && entry.summary.contacts.length > 0;
  const wideLayout = size === 'large' && !hasContacts ? 'poster' : 'wide';
  const { width, height } = FRAME_SIZES[size];
  const scale = Math.min(1, maxWidth / FRAME_SIZES.large.width);
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: width * scale, height: height * scale }}
    >
      <View
        style={[styles.widget, { width, height, transform: [{ scale }] }]}
        testID={`widget-${size}`}
      >
        <Sky />
        <Header {...entry} layout={size === 'small' ? 'small' : wideLayout} />
        {hasContacts && <WidgetContacts {...entry} />}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  widget: { overflow: 'hidden', borderRadius: 22 },
  drawing: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  smallDrawing: { top: 4, right: 4 },
  wideDrawing: { top: 0, right: 0, bottom: 0 },
  posterDrawing: { top: 0, right: 0, bottom: 0, left: 0 },
  text: { padding: 14, paddingRight: 10 },
  wideDrawingInset: { paddingRight: 110 },
  smallHeading: { paddingRight: 36 },
});
