import { Text, type TextProps } from '../../ui/text';

/** An exported image has a fixed layout, so its text ignores the sender's text size. */
export function ImageText(props: TextProps) {
  return <Text allowFontScaling={false} {...props} />;
}
