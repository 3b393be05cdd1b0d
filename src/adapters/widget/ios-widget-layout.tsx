import { HStack, Link, Rectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  padding,
  privacySensitive,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetLine } from './widget-lines';

/**
 * The `widget` directive compiles this function to a string that the widget extension evaluates, so it can
 * use only its parameters and the imports above, under those names. `props` is empty before the first update.
 */
export function IosWidgetLayout(props: { lines?: WidgetLine[] }, environment: WidgetEnvironment) {
  'widget';
  const lines = props.lines ?? [];
  const bandColor = environment.colorScheme === 'dark' ? '#000000' : '#141416';
  const textColor = '#FFFFFF';
  const secondaryTextColor = '#C4C6CC';
  const badgeColor = '#F6BC26';
  const badgeTextColor = '#141416';
  // A tinted home screen paints every opaque pixel in one color, which would hide text on a fill.
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';

  const renderBadge = (line: WidgetLine) => (
    <HStack
      modifiers={[
        padding({ horizontal: 8, vertical: 3 }),
        ...(isFullColor ? [background(badgeColor, shapes.capsule())] : []),
        fixedSize(),
      ]}
    >
      <Text
        modifiers={[
          font({ textStyle: 'footnote', weight: 'bold' }),
          foregroundStyle(isFullColor ? badgeTextColor : textColor),
        ]}
      >
        {line.statusText}
      </Text>
    </HStack>
  );

  const renderLine = (line: WidgetLine) => (
    <Link key={line.url} destination={line.url} modifiers={[accessibilityLabel(line.accessibilityText)]}>
      <HStack spacing={8} modifiers={[frame({ minHeight: 33 }), privacySensitive()]}>
        <Text
          modifiers={[
            font({ textStyle: 'callout', weight: 'semibold' }),
            foregroundStyle(textColor),
            lineLimit(1),
          ]}
        >
          {line.label}
        </Text>
        <Spacer />
        {line.hasNewItems ? (
          renderBadge(line)
        ) : (
          <Text
            modifiers={[font({ textStyle: 'footnote' }), foregroundStyle(secondaryTextColor), fixedSize()]}
          >
            {line.statusText}
          </Text>
        )}
      </HStack>
    </Link>
  );

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        padding({ top: 14 }),
        dynamicTypeSize({ max: 'xxLarge' }),
        // iOS 16 ignores containerBackground, and iOS 17 requires it.
        ...(isFullColor ? [background(bandColor)] : []),
        containerBackground(bandColor, 'widget'),
        widgetURL(lines.length === 0 ? 'cityaddress://' : 'cityaddress://saved'),
      ]}
    >
      <Rectangle modifiers={[foregroundStyle(textColor), frame({ height: 2 })]} />
      <VStack alignment="leading" spacing={0} modifiers={[padding({ horizontal: 16, top: 8 })]}>
        <Text
          modifiers={[
            font({ textStyle: 'footnote', weight: 'semibold' }),
            foregroundStyle(secondaryTextColor),
          ]}
        >
          New at your places
        </Text>
        {lines.length > 0 ? (
          lines.map(renderLine)
        ) : (
          <HStack modifiers={[padding({ top: 8 })]}>
            <Text modifiers={[font({ textStyle: 'title3', weight: 'bold' }), foregroundStyle(textColor)]}>
              Star an address or ZIP to follow it.
            </Text>
          </HStack>
        )}
      </VStack>
      <Spacer minLength={0} />
    </VStack>
  );
}
