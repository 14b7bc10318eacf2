import { useIsFocused, useRoute } from '@react-navigation/native';
import { useDeferredValue, useEffect, useEffectEvent, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { layout, Stack } from '../../../components/Layout';
import { ScrollPane, useRevealWhen } from '../../../components/ScrollPane';
import { useKeyboardShown } from '../../../components/useKeyboardShown';
import { useWidthClass } from '../../../components/useWidthClass';
import { useWords } from '../../context/WordsContext';
import { findingsOf, useAdvice, type AdviceState } from '../../hooks/useAdvice';
import { useAuditDesk, type AuditDesk } from '../../hooks/useAuditDesk';
import { useIsVisited } from '../../hooks/useIsVisited';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useDivision } from '../../hooks/useProject';
import { Legend } from '../globe/Legend';
import type { TabParams, TabProps } from '../routes';
import { ARRANGEMENTS, OVERVIEW } from './arrangements';
import { AuditForm } from './AuditForm';
import { AuditGlobe } from './AuditGlobe';
import { AuditSummary } from './AuditSummary';
import { Findings } from './Findings';
import { FindingsButton } from './FindingsButton';
import { TapeKeys } from './TapeKeys';

/** Below this height a window is a phone on its side, or one with the keyboard up. */
const SHORT_HEIGHT = 480;

function useArrangement(): { arrangement: keyof typeof ARRANGEMENTS; isShort: boolean } {
  const widthClass = useWidthClass();
  const isShort = useWindowDimensions().height < SHORT_HEIGHT;
  return { arrangement: isShort && widthClass !== 'compact' ? 'short' : widthClass, isShort };
}

function Keys({ desk }: { desk: AuditDesk }): ReactElement | null {
  const { arrangement, isShort } = useArrangement();
  const isTyping = useStore(desk.state, (state) => state.isTyping);
  // A browser shows its keyboard only by getting shorter.
  if (useKeyboardShown() || (isTyping && isShort)) return null;
  return <TapeKeys desk={desk} grid={ARRANGEMENTS[arrangement].grid} />;
}

function FindingsAfterRows({ advice, desk }: { advice: AdviceState; desk: AuditDesk }): ReactElement {
  const isIdle = useStore(desk.state, (state) => state.inHand === null);
  const view = useRevealWhen(isIdle && advice.kind !== 'waiting', advice);
  return (
    <View ref={view} collapsable={false}>
      <Findings advice={advice} desk={desk} />
    </View>
  );
}

/** The rows out of sight follow the first visit, or come at once for a maker who is quicker than that. */
function useIsWhole(desk: AuditDesk): boolean {
  const hasBegun = useStore(desk.state, ({ isTyping, trail }) => isTyping || trail.length > 0);
  return useDeferredValue(useIsVisited(), false) || hasBegun;
}

function DivisionAudit({ params }: { params: TabParams | undefined }): ReactElement {
  const { t } = useWords();
  const desk = useAuditDesk();
  const advice = useAdvice();
  const isFocused = useIsFocused();
  const isWhole = useIsWhole(desk);
  const { arrangement } = useArrangement();
  const { panes, hasFindingsPane } = ARRANGEMENTS[arrangement];
  const isWide = arrangement === 'wide';
  useKeepAwake();
  const openAt = useEffectEvent(desk.takeFirst);
  useEffect(() => {
    if (params?.section) openAt(params.section);
  }, [params]);

  return (
    <View style={layout.fill}>
      <View style={[layout.fill, panes.both]}>
        <View style={[OVERVIEW, panes.overview]}>
          <View style={panes.globe}>
            <AuditGlobe desk={desk} findings={findingsOf(advice)} />
          </View>
          <Stack gap={hasFindingsPane ? 'sm' : 'xs'} style={panes.words}>
            {isWide && findingsOf(advice).length < 2 && (
              <Legend
                entries={[
                  ['pass', t('audit.ok')],
                  ['fail', t('audit.outlier')],
                  ['unmeasured', t('audit.unmeasured')],
                ]}
                isInline
              />
            )}
            <AuditSummary />
            {hasFindingsPane && (
              <ScrollPane label={t('audit.findings.title')} isTight>
                {advice && <Findings advice={advice} desk={desk} />}
              </ScrollPane>
            )}
            {advice && arrangement === 'compact' && <FindingsButton advice={advice} desk={desk} />}
          </Stack>
          {advice && arrangement === 'short' && <FindingsButton advice={advice} desk={desk} isInCorner />}
        </View>
        <View style={layout.fill}>
          <ScrollPane style={layout.fill} contentKey={isWhole ? 'whole' : isFocused}>
            <AuditForm desk={desk} isWhole={isWhole} />
            {advice && !hasFindingsPane && <FindingsAfterRows advice={advice} desk={desk} />}
          </ScrollPane>
          {isWide && <Keys desk={desk} />}
        </View>
      </View>
      {!isWide && <Keys desk={desk} />}
    </View>
  );
}

/** Another division has other rows and pins, so it starts afresh. */
export function AuditTab(): ReactElement {
  const route = useRoute<TabProps<'audit'>['route']>();
  const { code } = useDivision();
  return <DivisionAudit key={code} params={route.params} />;
}
