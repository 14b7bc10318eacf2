import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Box } from '../../../components/Box';
import { layout, Stack } from '../../../components/Layout';
import { ScrollPane, useRevealWhen } from '../../../components/ScrollPane';
import { useKeyboardShown } from '../../../components/useKeyboardShown';
import { useWidthClass } from '../../../components/useWidthClass';
import { useWords } from '../../context/WordsContext';
import { findingsOf, useAdvice, type AdviceState } from '../../hooks/useAdvice';
import { useAuditDesk, type AuditDesk } from '../../hooks/useAuditDesk';
import { useIsVisited } from '../../hooks/useIsVisited';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useMountedChecks } from '../../hooks/useMountedChecks';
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
    <Box ref={view} collapsable={false}>
      <Findings advice={advice} desk={desk} />
    </Box>
  );
}

function Rows({ desk, children }: { desk: AuditDesk; children: ReactNode }): ReactElement {
  const isVisited = useIsVisited();
  const mounted = useMountedChecks(desk);
  return (
    <ScrollPane style={layout.fill} contentKey={isVisited} growthKey={mounted?.length}>
      <AuditForm desk={desk} mounted={mounted} />
      {children}
    </ScrollPane>
  );
}

function DivisionAudit({ params }: { params: TabParams | undefined }): ReactElement {
  const { t } = useWords();
  const desk = useAuditDesk();
  const advice = useAdvice();
  const { arrangement } = useArrangement();
  const { panes, hasFindingsPane } = ARRANGEMENTS[arrangement];
  const isWide = arrangement === 'wide';
  useKeepAwake();
  const openAt = useEffectEvent(desk.takeFirst);
  useEffect(() => {
    if (params?.section) openAt(params.section);
  }, [params]);

  return (
    <Box style={layout.fill}>
      <Box style={[layout.fill, panes.both]}>
        <Box style={[layout.layer, OVERVIEW, panes.overview]}>
          <Box style={panes.globe}>
            <AuditGlobe desk={desk} findings={findingsOf(advice)} />
          </Box>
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
        </Box>
        <Box style={layout.fill}>
          <Rows desk={desk}>
            {advice && !hasFindingsPane && <FindingsAfterRows advice={advice} desk={desk} />}
          </Rows>
          {isWide && <Keys desk={desk} />}
        </Box>
      </Box>
      {!isWide && <Keys desk={desk} />}
    </Box>
  );
}

/** Another division has other rows and pins, so it starts afresh. */
export function AuditTab(): ReactElement {
  const route = useRoute<TabProps<'audit'>['route']>();
  const { code } = useDivision();
  return <DivisionAudit key={code} params={route.params} />;
}
