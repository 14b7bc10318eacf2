import type { ReactElement } from 'react';
import { Labelled } from '../../../components/Field';
import { Page } from '../../../components/Page';
import { ScrollPane } from '../../../components/ScrollPane';
import { Segmented } from '../../../components/Segmented';
import { useChangeSettings, useWords } from '../../context/WordsContext';
import { useAttempt } from '../../hooks/useAttempt';
import { UNITS } from '../../utils/length/units';
import type { ScreenProps } from '../routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t, unit } = useWords();
  const change = useChangeSettings();
  const attempt = useAttempt();
  return (
    <Page title={t('settings.title')} onBack={navigation.goBack}>
      <ScrollPane>
        <Labelled label={t('settings.unit')} hint={t('settings.unitHint')}>
          <Segmented
            label={t('settings.unit')}
            options={UNITS.map((value) => ({
              value,
              label: t(`settings.units.${value}`),
              testID: `unit-${value}`,
            }))}
            value={unit}
            onChange={(chosen) => attempt(change({ unit: chosen }))}
          />
        </Labelled>
      </ScrollPane>
    </Page>
  );
}
