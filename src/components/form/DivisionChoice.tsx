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
/** They wrap by halves, which leaves no choice alone on a line. */
const HALF = Math.ceil(DIVISION_CODES.length / 2);
const HALVES = [DIVISION_CODES.slice(0, HALF), DIVISION_CODES.slice(HALF)];

type Props = { label: string; value: DivisionCode; onChange: (code: DivisionCode) => void };

export function DivisionChoice({ label, value, onChange }: Props): ReactElement {
  const words = useWords();
  return (
    <Row wraps role="radiogroup" aria-label={label} gap="xs">
      {HALVES.map((codes) => (
        <Row key={codes[0]} gap="xs" style={styles.half}>
          {codes.map((code) => (
            <Touchable
              key={code}
              testID={`division-${code}`}
              role="radio"
              aria-checked={code === value}
              aria-label={words.t('projects.form.choice', {
                code,
                name: divisionName(divisionOf(code), words),
              })}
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
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  choice: {
    flex: 1,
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
