import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../../../components/Box';
import { colors } from '../../../components/theme';
import type { Plate, WrittenTag } from '../../utils/globe/labels';
import { pill, PillText } from './pill';

type Props = Plate & Pick<WrittenTag, 'text' | 'look'>;

export const TagLabel = ({ text, look, width, height, fontSize }: Props): ReactElement => (
  <Box style={[pill(width, height), styles[look]]}>
    <PillText text={text} fontSize={fontSize} color={look === 'line' ? colors.indigo : colors.ink} />
  </Box>
);

const styles = StyleSheet.create({
  tape: { backgroundColor: colors.white, borderRadius: 4, borderWidth: 1, borderColor: colors.ink },
  caption: { backgroundColor: colors.panel, borderRadius: 4 },
  line: { backgroundColor: colors.panel },
});
