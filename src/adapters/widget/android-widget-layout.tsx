// The library calls these components as plain functions, so the React Compiler must not add hooks to them.
'use no memo';

import {
  FlexWidget,
  TextWidget,
  type HexColor,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { MAX_LINE_COUNT, type WidgetLine } from './widget-lines';

// The theme's band tokens, as the literal types that the library requires. test/native checks that they match.
const LIGHT_BAND_COLOR = '#141416';
const DARK_BAND_COLOR = '#000000';
const TEXT_COLOR = '#FFFFFF';
const SECONDARY_TEXT_COLOR = '#C4C6CC';
const BADGE_COLOR = '#F6BC26';
const MARGIN = 16;
const EMPTY_TEXT = 'Star an address or ZIP to follow it.';

const BADGE_STYLE = {
  color: LIGHT_BAND_COLOR,
  backgroundColor: BADGE_COLOR,
  fontSize: 13,
  fontWeight: '700',
  paddingHorizontal: 8,
  paddingVertical: 2,
  borderRadius: 12,
} as const;

function PlaceLine({ line }: { line: WidgetLine }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: line.url }}
      accessibilityLabel={line.accessibilityText}
      style={{
        flex: 1,
        width: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: MARGIN,
      }}
    >
      <FlexWidget style={{ flex: 1, marginRight: 8 }}>
        <TextWidget
          text={line.label}
          maxLines={1}
          truncate="END"
          style={{ color: TEXT_COLOR, fontSize: 16, fontWeight: '600' }}
        />
      </FlexWidget>
      <TextWidget
        text={line.statusText}
        maxLines={1}
        style={line.hasNewItems ? BADGE_STYLE : { color: SECONDARY_TEXT_COLOR, fontSize: 13 }}
      />
    </FlexWidget>
  );
}

function WidgetLayout({ lines, bandColor }: { lines: readonly WidgetLine[]; bandColor: HexColor }) {
  const isEmpty = lines.length === 0;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: isEmpty ? 'cityaddress://' : 'cityaddress://saved' }}
      accessibilityLabel={isEmpty ? EMPTY_TEXT : 'New at your places'}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        backgroundColor: bandColor,
        borderRadius: 16,
        paddingTop: 14,
        paddingBottom: 8,
      }}
    >
      <FlexWidget style={{ width: 'match_parent', height: 2, backgroundColor: TEXT_COLOR }} />
      <TextWidget
        text="New at your places"
        maxLines={1}
        style={{
          color: SECONDARY_TEXT_COLOR,
          fontSize: 13,
          fontWeight: '600',
          marginTop: 8,
          marginHorizontal: MARGIN,
        }}
      />
      {isEmpty ? (
        <TextWidget
          text={EMPTY_TEXT}
          style={{
            color: TEXT_COLOR,
            fontSize: 20,
            fontWeight: '700',
            marginTop: 8,
            marginHorizontal: MARGIN,
          }}
        />
      ) : (
        lines.map((line) => <PlaceLine key={line.url} line={line} />)
      )}
      {/* Takes the height of the missing lines, so that one line is as tall as each of three. */}
      <FlexWidget style={{ flex: MAX_LINE_COUNT - lines.length }} />
    </FlexWidget>
  );
}

export function renderAndroidWidget(lines: readonly WidgetLine[]): WidgetRepresentation {
  return {
    light: <WidgetLayout lines={lines} bandColor={LIGHT_BAND_COLOR} />,
    dark: <WidgetLayout lines={lines} bandColor={DARK_BAND_COLOR} />,
  };
}
