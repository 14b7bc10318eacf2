import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BareTextProps } from './BareText';
import { pageElement } from './pageElement';

export function BareText({
  style,
  numberOfLines,
  selectable,
  allowFontScaling,
  maxFontSizeMultiplier,
  adjustsFontSizeToFit,
  ...rest
}: BareTextProps): ReactElement {
  // A name or a note may be in a script that runs from the right.
  const props = { ...rest, dir: 'auto', style: numberOfLines ? [styles.oneLine, style] : style };
  return pageElement('text', props);
}

const styles = StyleSheet.create({
  oneLine: { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' } as object,
});
