import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../../../components/Box';
import { layout } from '../../../components/Layout';
import { ScrollPane } from '../../../components/ScrollPane';
import { colors } from '../../../components/theme';
import { useChecklist } from '../../hooks/useChecklist';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useDivision, useOpenProject } from '../../hooks/useProject';
import type { StepLink } from '../../utils/divisions/definition';
import { useGlobeLayout } from '../globe/useGlobeLayout';
import type { TabProps } from '../routes';
import { OldTicksNotice } from './OldTicksNotice';
import { Progress } from './Progress';
import { StepGlobe } from './StepGlobe';
import { StepRow } from './StepRow';

function BallChecklist({ circumferenceMm }: { circumferenceMm: number }): ReactElement {
  const navigation = useNavigation<TabProps<'checklist'>['navigation']>();
  const isFocused = useIsFocused();
  const division = useDivision();
  const { states, focus, hasMovedOn, show, tick, keepOldTicks, dropOldTicks } = useChecklist();
  const { isBeside, isCramped } = useGlobeLayout();
  // The tick shows first, and the globe follows a frame later.
  const stepOnBall = useDeferredValue(focus?.step ?? null);
  const wrapOnBall = useDeferredValue(focus?.wrap ?? null);
  const oldTicks = states.filter(({ oldSizeMm }) => oldSizeMm !== undefined).length;
  const open = ({ tab, ...params }: StepLink): void =>
    navigation.navigate(tab, { fromChecklist: true, ...params });
  return (
    <Box style={[layout.fill, isBeside && styles.sideBySide]}>
      <Box style={isBeside ? layout.fill : styles.above}>
        <StepGlobe
          division={division}
          circumferenceMm={circumferenceMm}
          step={stepOnBall}
          wrap={wrapOnBall}
          isCramped={isCramped}
        />
      </Box>
      <Box style={[styles.panel, isBeside ? styles.side : styles.below]}>
        <Progress
          done={states.filter(({ isDone }) => isDone).length}
          total={states.length}
          isCramped={isCramped}
        />
        <ScrollPane isTight style={layout.fill} contentKey={isFocused}>
          {oldTicks > 0 && (
            <OldTicksNotice
              count={oldTicks}
              circumferenceMm={circumferenceMm}
              onKeep={keepOldTicks}
              onUntick={dropOldTicks}
            />
          )}
          <Box style={layout.list}>
            {states.map((state) => {
              const isInHand = state.step === focus?.step;
              return (
                <StepRow
                  key={state.step.key}
                  {...state}
                  division={division}
                  circumferenceMm={circumferenceMm}
                  isInHand={isInHand}
                  wrapShown={isInHand ? focus.wrap : null}
                  // The notice stays in sight until the maker answers it or goes on.
                  staysInSight={isInHand && (oldTicks === 0 || hasMovedOn)}
                  onTick={tick}
                  onShow={show}
                  onOpen={open}
                />
              );
            })}
          </Box>
        </ScrollPane>
      </Box>
    </Box>
  );
}

/** Another division or size starts afresh, from the top of the list. */
export function ChecklistTab(): ReactElement {
  useKeepAwake();
  const { code } = useDivision();
  const circumferenceMm = useOpenProject((project) => project.circumferenceMm);
  return <BallChecklist key={`${code} ${circumferenceMm}`} circumferenceMm={circumferenceMm} />;
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  above: { height: '40%' },
  panel: { backgroundColor: colors.panel, borderColor: colors.hairline },
  side: { width: 480, maxWidth: '60%', borderLeftWidth: 1 },
  below: { flex: 1, borderTopWidth: 1 },
});
