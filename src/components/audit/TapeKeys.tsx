import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { layout, Row } from '../../../components/Layout';
import { useToastLift } from '../../../components/Overlays';
import { Text } from '../../../components/Text';
import { colors, space, TOUCH_TARGET } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import type { AuditDesk } from '../../hooks/useAuditDesk';
import { useDivision, useOpenProject } from '../../hooks/useProject';
import { baseLengths } from '../../utils/divisions/lengths';
import { pairName } from '../../utils/divisions/pins';
import { lengthOf } from '../../utils/length/share';
import { marksToCover, tapeStretch } from '../../utils/length/tapeStretch';
import { firstCheck, isPair, type Check } from '../../utils/project/checks';
import { CheckName } from './CheckName';
import { cellStyle, TapeKey } from './TapeKey';

/** The same number of keys for every row of a project, so that they stay under the thumb. */
const GRIDS = {
  roomy: { columns: 7, leastRows: 3, rowHeight: 60, otherKeys: 0 },
  narrow: { columns: 7, leastRows: 3, rowHeight: TOUCH_TARGET, otherKeys: 0 },
  // A phone on its side has no height for a title, so Back and Skip are the first key and the last.
  short: { columns: 11, leastRows: 2, rowHeight: TOUCH_TARGET, otherKeys: 2 },
};

type Props = { desk: AuditDesk; grid: keyof typeof GRIDS };

const press = (action: () => void) => (): void => {
  if (Platform.OS !== 'web') Keyboard.dismiss();
  action();
};

function CheckTitle({ check }: { check: Check }): ReactElement {
  const { t } = useWords();
  const circumferenceMm = useOpenProject((project) => project.circumferenceMm);
  const note = isPair(check)
    ? t('audit.keys.opposite')
    : t('audit.keys.expected', { expectedMm: lengthOf(check.share, circumferenceMm) });
  return (
    <Box testID="tape-row" aria-live="polite" style={styles.title}>
      <CheckName check={check} note={note} isFixed />
    </Box>
  );
}

function Idle({ desk, back }: { desk: AuditDesk; back: ReactElement }): ReactElement {
  const { t } = useWords();
  const hasEmpty = useOpenProject((project) => firstCheck(project) !== null);
  return (
    <Row style={styles.panel}>
      {back}
      <Text variant="small" color={colors.muted} isFixed style={layout.fill}>
        {t('audit.keys.idle')}
      </Text>
      {hasEmpty && (
        <Button label={t('audit.keys.resume')} kind="quiet" isFixed onPress={() => desk.takeFirst()} />
      )}
    </Row>
  );
}

export function TapeKeys({ desk, grid }: Props): ReactElement {
  const { t, unit } = useWords();
  const division = useDivision();
  const { circumferenceMm, toleranceMm } = useOpenProject(({ circumferenceMm, toleranceMm }) => ({
    circumferenceMm,
    toleranceMm,
  }));
  const check = useStore(desk.state, (state) => state.inHand);
  const { columns, leastRows, rowHeight, otherKeys } = GRIDS[grid];
  const hasTitle = otherKeys === 0;
  const widestLimitMm = toleranceMm * Math.max(...division.rows.map((row) => row.allowance));
  const rows = Math.max(leastRows, Math.ceil((marksToCover(widestLimitMm, unit) + otherKeys) / columns));

  useToastLift(useIsFocused() && check !== null ? rows * rowHeight : 0);

  const enter = (valueMm: number): void => press(() => desk.enter(valueMm))();
  const steering = {
    kind: 'quiet',
    isFixed: true,
    style: !hasTitle && check !== null && cellStyle(columns),
  } as const;
  const back = (
    <Button
      testID="tape-back"
      label={t('audit.keys.back')}
      icon="arrow-undo-outline"
      iconOnly
      {...steering}
      onPress={press(desk.goBack)}
    />
  );
  const skip = (
    <Button
      testID="tape-skip"
      label={t('audit.keys.skip')}
      icon="play-skip-forward-outline"
      iconOnly={!hasTitle}
      {...steering}
      onPress={press(desk.skip)}
    />
  );
  if (check === null) return <Idle desk={desk} back={back} />;

  return (
    <Box role="group" aria-label={t('audit.keys.label')} style={[layout.layer, styles.panel]}>
      {hasTitle && (
        <Row>
          {back}
          <CheckTitle check={check} />
          {skip}
        </Row>
      )}
      <Box style={[styles.keys, { height: rows * rowHeight }]}>
        {!hasTitle && back}
        {isPair(check) ? (
          <Button
            testID="tape-pair"
            label={t('audit.keys.confirmPair', {
              name: pairName(division.oppositePairs[check]),
              halfMm: baseLengths(division, circumferenceMm).pole,
            })}
            icon="checkmark"
            isFixed
            isOneShot
            style={styles.pair}
            onPress={press(() => desk.confirmPair(check))}
          />
        ) : (
          tapeStretch(
            lengthOf(check.share, circumferenceMm).toNumber(),
            rows * columns - otherKeys,
            unit,
          ).map((valueMm, at) => <TapeKey key={at} valueMm={valueMm} columns={columns} onPress={enter} />)
        )}
        {!hasTitle && skip}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: space.xs,
    backgroundColor: colors.panel,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  title: { flex: 1, alignItems: 'center' },
  keys: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch' },
  pair: { flex: 1, backgroundColor: colors.goldWash },
});
