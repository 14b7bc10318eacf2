import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, Stack } from '../../../components/Layout';
import { ScrollPane } from '../../../components/ScrollPane';
import { colors, space } from '../../../components/theme';
import { useWidthClass } from '../../../components/useWidthClass';
import { useAudit } from '../../hooks/useAudit';
import { useGlobeCamera } from '../../hooks/useGlobeCamera';
import { useDivision, useOpenProject } from '../../hooks/useProject';
import { auditScene, viewpointOf, type Focus } from '../../utils/globe/auditScene';
import { Globe } from '../globe/Globe';
import { Legend, type LegendEntry } from '../globe/Legend';
import { AuditForm } from './AuditForm';
import { AuditSummary } from './AuditSummary';
import { Findings } from './Findings';
import { FindingsButton } from './FindingsButton';

const LEGEND: LegendEntry[] = [
  ['pass', 'OK'],
  ['fail', 'Outlier'],
  ['unmeasured', 'Not measured'],
];

function DivisionAudit(): ReactElement {
  const project = useOpenProject((open) => open);
  const division = useDivision();
  const view = useAudit();
  const { audit, findings } = view;
  const camera = useGlobeCamera();
  const [focus, setFocus] = useState<Focus | null>(null);
  const show = useCallback(
    (next: Focus) => {
      setFocus(next);
      camera.face(viewpointOf(next, division));
    },
    [camera, division],
  );
  const scene = useMemo(
    () => auditScene(division, audit.verdicts, findings, focus),
    [division, audit, findings, focus],
  );
  const widthClass = useWidthClass();
  const isCompact = widthClass === 'compact';
  const pane = PANES[widthClass];

  return (
    <View style={[layout.fill, widthClass === 'wide' && styles.sideBySide]}>
      <View style={[styles.overview, pane.overview]}>
        <View style={pane.globe}>
          <Globe
            testID="audit-globe"
            scene={scene}
            camera={camera}
            description="The ball, turned to the row in hand"
          />
        </View>
        <Stack gap={isCompact ? 'xs' : 'sm'} style={pane.words}>
          {widthClass === 'wide' && <Legend entries={LEGEND} isInline />}
          <AuditSummary audit={audit} toleranceMm={project.toleranceMm} />
          {isCompact ? (
            <FindingsButton {...view} onShow={show} />
          ) : (
            <ScrollPane label="Findings" isTight>
              <Findings {...view} onShow={show} />
            </ScrollPane>
          )}
        </Stack>
      </View>
      <ScrollPane style={layout.fill}>
        <AuditForm audit={audit} focus={focus} onFocus={show} />
        {isCompact && <Findings {...view} onShow={show} />}
      </ScrollPane>
    </View>
  );
}

/** Another division has other rows and pins, so it starts afresh. */
export const AuditTab = (): ReactElement => <DivisionAudit key={useDivision().code} />;

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row-reverse' },
  overview: { backgroundColor: colors.panel, borderColor: colors.hairline },
});

const PANES = {
  compact: StyleSheet.create({
    overview: { flexDirection: 'row', borderBottomWidth: 1 },
    globe: { width: '38%', minHeight: 140 },
    words: { flex: 1, padding: space.xs, justifyContent: 'center' },
  }),
  medium: StyleSheet.create({
    overview: { flexDirection: 'row', height: '30%', minHeight: 140, borderBottomWidth: 1 },
    globe: { width: '44%' },
    words: { flex: 1, padding: space.md },
  }),
  wide: StyleSheet.create({
    overview: { width: '46%', borderLeftWidth: 1 },
    globe: { height: '56%' },
    words: { flex: 1, paddingHorizontal: space.lg, paddingBottom: space.sm },
  }),
};
