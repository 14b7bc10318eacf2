import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/Layout';
import { useRevealWhen } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { colors, space, TOUCH_TARGET } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useWords } from '../../context/WordsContext';
import type { StepState } from '../../hooks/useChecklist';
import type { Step, StepLink, Wrap } from '../../utils/divisions/definition';
import type { Division } from '../../utils/divisions/table';
import type { StepFocus } from '../../utils/globe/stepScene';
import { describeStep, pinNotes } from '../../utils/words/steps';
import { StepParts } from './StepParts';

type Props = StepState & {
  division: Division;
  circumferenceMm: number;
  isInHand: boolean;
  wrapShown: Wrap | null;
  staysInSight: boolean;
  onTick: (step: Step, isDone: boolean) => void;
  onShow: (focus: StepFocus) => void;
  onOpen: (link: StepLink) => void;
};

const BOX = 28;

/** A step that is done folds to its title. One still to come is set small, and the one in hand large. */
export function StepRow(props: Props): ReactElement {
  const { step, isDone, oldSizeMm, division, circumferenceMm, isInHand, wrapShown, onTick, onShow, onOpen } =
    props;
  const words = useWords();
  const { t } = words;
  const row = useRevealWhen(props.staysInSight);
  const number = division.steps.indexOf(step) + 1;
  const { title, text } = describeStep(step, division, circumferenceMm, words);
  const heading = t('steps.numbered', { number, title });
  const isOpen = isInHand || !isDone;
  return (
    <Box ref={row} collapsable={false} style={[layout.layer, styles.step, isInHand && styles.inHand]}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        testID={`checklist-step-${step.key}`}
        onPress={() => onTick(step, !isDone)}
        style={styles.tick}
      >
        <Icon
          name={isDone ? 'checkbox' : 'square-outline'}
          color={isDone ? colors.pass : colors.muted}
          size={BOX}
        />
        <Box style={styles.words}>
          <Text
            variant={isOpen ? 'strong' : 'body'}
            color={isOpen ? colors.ink : colors.muted}
            style={styles.title}
          >
            {heading}
          </Text>
          {oldSizeMm !== undefined && (
            <Text variant="small" color={colors.caution}>
              {t('steps.oldSize.tickedAt', { circumference: oldSizeMm })}
            </Text>
          )}
          {isOpen && (
            <Text variant={isInHand ? 'body' : 'small'} color={isInHand ? colors.ink : colors.muted}>
              {text}
            </Text>
          )}
        </Box>
      </Touchable>
      <Button
        label={t('steps.show', { number })}
        icon={isInHand && !wrapShown ? 'eye' : 'eye-outline'}
        kind="quiet"
        iconOnly
        style={styles.show}
        onPress={() => onShow({ step, wrap: null })}
      />
      {isOpen && (
        <StepParts
          step={step}
          notes={pinNotes(step, division, circumferenceMm, words)}
          wrapShown={wrapShown}
          style={styles.parts}
          onShowWrap={(wrap) => onShow({ step, wrap })}
          onOpen={onOpen}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  step: {
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    borderLeftWidth: 4,
    borderLeftColor: 'transparent',
    // When a step above it folds, a browser then moves what it has painted and does not paint it again.
    transform: [{ translateY: 0 }],
  },
  inHand: { backgroundColor: colors.goldWash, borderLeftColor: colors.gold },
  tick: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: 10,
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
  words: { flex: 1, gap: 2, paddingTop: 2 },
  title: { paddingRight: TOUCH_TARGET - space.md, paddingBottom: 2 },
  show: { position: 'absolute', top: 0, right: 0 },
  parts: { paddingLeft: BOX + 2 * space.sm, paddingRight: space.md, paddingBottom: space.md },
});
