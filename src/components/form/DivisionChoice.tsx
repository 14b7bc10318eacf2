import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, CORNER, space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useWords } from '../../context/WordsContext';
import { DIVISION_CODES, divisionOf, type DivisionCode } from '../../utils/divisions/table';
import { divisionName } from '../../utils/words/names';
import { DivisionPicture } from '../globe/DivisionPicture';

const PICTURE_SIZE = 56;

type Props = { label: string; value: DivisionCode; onChange: (code: DivisionCode) => void };

export function DivisionChoice({ label, value, onChange }: Props): ReactElement {
  const words = useWords();
  return (
    <Row wraps role="radiogroup" aria-label={label} gap="xs">
      {DIVISION_CODES.map((code) => (
        <Touchable
          key={code}
          testID={`division-${code}`}
          role="radio"
          aria-checked={code === value}
          aria-label={words.t('projects.form.choice', { code, name: divisionName(divisionOf(code), words) })}
          onPress={() => onChange(code)}
          style={[styles.choice, code === value && styles.chosen]}
        >
          <DivisionPicture code={code} size={PICTURE_SIZE} />
          <Text
            variant={code === value ? 'strong' : 'body'}
            color={code === value ? colors.white : colors.indigo}
            isFixed
          >
            {code}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    flexBasis: 76,
    alignItems: 'center',
    paddingTop: space.sm,
    paddingBottom: space.xs,
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CORNER,
  },
  chosen: { backgroundColor: colors.indigo, borderColor: colors.indigo },
});
