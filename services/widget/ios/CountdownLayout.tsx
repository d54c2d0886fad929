import { Circle, HStack, Image, Rectangle, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  offset,
  padding,
  resizable,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetContact, WidgetDrawing } from '../widget';
import type { LayoutProps, SharedLayoutProps } from './layoutProps';

/**
 * Babel turns this function into a string that the widget extension evaluates. It can therefore
 * use only its arguments, its own inner functions and the @expo/ui exports, under their own names.
 */
export function CountdownLayout(props: LayoutProps, environment: WidgetEnvironment) {
  'widget';
  const { snapshot } = props;
  const { summary, colors, url } = JSON.parse(props.sharedJson) as SharedLayoutProps;
  const { timer } = snapshot;
  const isSmall = environment.widgetFamily === 'systemSmall';
  const isLarge = environment.widgetFamily === 'systemLarge';
  const hasContacts = isLarge && summary.contacts.length > 0;
  // A tinted home screen paints every opaque shape in one colour.
  const isTinted = environment.widgetRenderingMode === 'accented';
  const sky = {
    type: 'linearGradient' as const,
    colors: [colors.backgroundTop, colors.backgroundBottom],
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
  };

  function getTextStyle(size: number, color: string, weight: 'regular' | 'semibold', maxLines = 1) {
    return [
      font({ size, weight }),
      monospacedDigit(),
      foregroundStyle(color),
      lineLimit(maxLines),
      minimumScaleFactor(0.7),
    ];
  }

  function renderText(text: string, style: ReturnType<typeof getTextStyle>) {
    return text !== '' && <Text modifiers={style}>{text}</Text>;
  }

  function createSquareFrame(size: number) {
    return frame({ width: size, height: size });
  }

  function renderDrawing(drawing: WidgetDrawing, size: number, label: string) {
    if (isTinted) return false;
    return (
      <ZStack
        modifiers={[createSquareFrame(size), accessibilityElement(), accessibilityLabel(label)]}
      >
        {drawing.hasCorona && <Image assetName="Corona" modifiers={[resizable()]} />}
        <ZStack modifiers={[createSquareFrame(size * drawing.clipRadius), clipShape('circle')]}>
          {drawing.disks.map((disk, index) => (
            <Circle
              key={index}
              modifiers={[
                foregroundStyle(disk.color),
                createSquareFrame(size * disk.radius),
                offset({ x: (size * disk.x) / 2, y: (size * disk.y) / 2 }),
              ]}
            />
          ))}
        </ZStack>
      </ZStack>
    );
  }

  function renderContact(contact: WidgetContact, index: number) {
    const isNext = index === snapshot.nextContactIndex;
    const color = contact.isVisible ? colors.text : colors.muted;
    const spokenPrefix = isNext ? `${summary.nextContactLabel}: ` : '';
    return (
      <HStack
        key={index}
        spacing={10}
        modifiers={[
          padding({ horizontal: 8 }),
          frame({ maxHeight: Infinity }),
          background(isNext && !isTinted ? colors.line : 'transparent'),
          clipShape('roundedRectangle', 10),
          accessibilityElement(),
          accessibilityLabel(`${spokenPrefix}${contact.label}, ${contact.time}`),
        ]}
      >
        {renderDrawing(contact.glyph, 16, contact.label)}
        {renderText(contact.label, getTextStyle(13, color, isNext ? 'semibold' : 'regular'))}
        <Spacer minLength={0} />
        {renderText(
          contact.time,
          getTextStyle(
            13,
            isNext ? colors.accent : color,
            contact.isVisible ? 'semibold' : 'regular',
          ),
        )}
      </HStack>
    );
  }

  const figureStyle = getTextStyle(isSmall ? 28 : 34, colors.text, 'semibold');
  const figure = timer ? (
    // Unlike the `timer` date style, an interval stops at zero.
    <Text
      timerInterval={{ lower: new Date(snapshot.startMs), upper: new Date(timer.targetMs) }}
      modifiers={figureStyle}
    />
  ) : (
    <HStack alignment="firstTextBaseline" spacing={5}>
      {renderText(snapshot.value, figureStyle)}
      {renderText(snapshot.unit, getTextStyle(14, colors.text, 'semibold'))}
    </HStack>
  );

  const nameSize = isSmall ? summary.smallNameSize : summary.wideNameSize;
  const status = snapshot.status + (isSmall ? '' : snapshot.statusSuffix);
  const footnote = snapshot.footnote + (isSmall ? '' : snapshot.footnoteSuffix);
  const isPoster = isLarge && !hasContacts;
  const wideDrawingSize = isPoster ? 220 : 140;
  const wideDrawingAlignment = isPoster ? 'center' : 'trailing';
  const drawingInset = isSmall || isPoster ? 0 : 110;
  const header = (
    <ZStack alignment={isSmall ? 'topTrailing' : wideDrawingAlignment}>
      <ZStack modifiers={[padding({ all: isSmall ? 4 : 0 })]}>
        {renderDrawing(summary.drawing, isSmall ? 48 : wideDrawingSize, summary.drawingLabel)}
      </ZStack>
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[
          frame({ maxWidth: Infinity, alignment: 'leading' }),
          padding({ all: 14, trailing: 10 }),
          accessibilityElement('combine'),
        ]}
      >
        <VStack
          alignment="leading"
          spacing={0}
          modifiers={[padding({ trailing: isSmall ? 36 : drawingInset })]}
        >
          {renderText(summary.cityName, [
            font({ size: nameSize, weight: 'medium', design: 'serif' }),
            foregroundStyle(colors.text),
            lineLimit(/[ -]/.test(summary.cityName) ? 2 : 1),
            minimumScaleFactor(0.7),
          ])}
          {renderText(status, getTextStyle(11, colors.accent, 'regular'))}
        </VStack>
        <Spacer minLength={0} />
        {renderText(
          timer ? timer.label : snapshot.phaseLabel,
          getTextStyle(12, colors.muted, 'regular'),
        )}
        {figure}
        <VStack modifiers={[padding({ trailing: drawingInset })]}>
          {renderText(snapshot.message, getTextStyle(16, colors.text, 'semibold', 2))}
        </VStack>
        {renderText(footnote, getTextStyle(11, colors.muted, 'regular'))}
      </VStack>
    </ZStack>
  );

  return (
    <VStack
      spacing={0}
      modifiers={[
        // iOS 16 has neither content margins nor container backgrounds.
        background(environment.widgetContentMargins ? 'transparent' : sky),
        containerBackground(sky, 'widget'),
        widgetURL(url),
      ]}
    >
      {header}
      {hasContacts && (
        <VStack
          alignment="leading"
          spacing={0}
          modifiers={[frame({ height: 160 }), padding({ horizontal: 6, bottom: 8 })]}
        >
          <VStack
            alignment="leading"
            spacing={7}
            modifiers={[padding({ horizontal: 8, bottom: 4 })]}
          >
            <Rectangle modifiers={[foregroundStyle(colors.line), frame({ height: 1 })]} />
            {renderText(summary.contactsHeading, getTextStyle(11, colors.muted, 'regular'))}
          </VStack>
          {summary.contacts.map(renderContact)}
        </VStack>
      )}
    </VStack>
  );
}
