import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts } from '../../../components/theme';
import { CAPTION_CHARACTER_WIDTH, CAPTION_HEIGHT } from '../../utils/globe/drawScene';
import type { Marker } from '../../utils/globe/scene';
import { PIN_COLORS } from '../pinColors';

type Props = Omit<Marker, 'label' | 'point'> & { radius: number; isBehind: boolean; hasLabel: boolean };

const UNLABELLED_RADIUS = 4;
const HALO = 4;

const disc = (radius: number) =>
  ({
    position: 'absolute',
    left: -radius,
    top: -radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
  }) as const;

/** Drawn about its parent's origin, so that a turn of the ball only moves the parent. */
export const PinHead = memo(function PinHead(props: Props): ReactElement {
  const { look, text, caption, isEmphasised, radius, isBehind, hasLabel } = props;
  const color = look === 'line' ? colors.indigo : PIN_COLORS[props.color].head;
  const isSolid = look === 'pin' && !isBehind;
  const outline = {
    backgroundColor: isSolid ? color : colors.panel,
    borderColor: isSolid ? colors.panel : color,
    borderWidth: look === 'line' ? 0 : 1.5,
    borderStyle: look === 'ghost' || isBehind ? 'dashed' : 'solid',
  } as const;
  if (!hasLabel) return <View style={[disc(look === 'line' ? 0 : UNLABELLED_RADIUS), outline]} />;
  const captionWidth = (caption?.length ?? 0) * CAPTION_CHARACTER_WIDTH;
  return (
    <>
      {isEmphasised && !isBehind && <View style={[disc(radius + HALO), styles.halo]} />}
      <View style={[disc(radius), outline, styles.centered]}>
        <Text
          allowFontScaling={false}
          style={[
            styles.text,
            { color: isSolid ? PIN_COLORS[props.color].ink : color, fontSize: Math.max(11, radius * 0.85) },
          ]}
        >
          {text}
        </Text>
      </View>
      {caption !== undefined && (
        <Text
          allowFontScaling={false}
          style={[styles.text, styles.caption, { top: radius, left: -captionWidth / 2, width: captionWidth }]}
        >
          {caption}
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  halo: { backgroundColor: colors.highlight },
  centered: { alignItems: 'center', justifyContent: 'center' },
  text: { fontFamily: fonts.strong, textAlign: 'center', userSelect: 'none' },
  caption: {
    position: 'absolute',
    fontSize: 12,
    lineHeight: CAPTION_HEIGHT,
    color: colors.ink,
    backgroundColor: colors.panel,
    borderRadius: 4,
  },
});
