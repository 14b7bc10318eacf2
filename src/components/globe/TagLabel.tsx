import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../components/theme';
import type { WrittenTag } from '../../utils/globe/labels';
import type { Size } from '../../utils/globe/projection';
import { pill, PillText } from './pill';

type Props = Size & Pick<WrittenTag, 'text' | 'isLength'>;

export const TagLabel = ({ text, isLength, width, height }: Props): ReactElement => (
  <View style={[pill(width, height), styles.tag, isLength && styles.length]}>
    <PillText text={text} height={height} color={isLength ? colors.ink : colors.indigo} />
  </View>
);

const styles = StyleSheet.create({
  tag: { backgroundColor: colors.panel },
  length: { borderRadius: 4, borderWidth: 1, borderColor: colors.outline },
});
