import type { ReactElement } from 'react';
import { Labelled } from '../../../components/Field';
import { Page } from '../../../components/Page';
import { ScrollPane } from '../../../components/ScrollPane';
import { Segmented } from '../../../components/Segmented';
import { useChangeSettings, useWords } from '../../context/WordsContext';
import { useAttempt } from '../../hooks/useAttempt';
import { UNITS } from '../../utils/length/units';
import { LANGUAGE_NAMES, LANGUAGES } from '../../utils/words/language';
import type { ScreenProps } from '../routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t, unit, language } = useWords();
  const change = useChangeSettings();
  const attempt = useAttempt();
  return (
    <Page title={t('settings.title')} onBack={navigation.goBack}>
      <ScrollPane>
        <Labelled label={t('settings.language')} hint={t('settings.languageHint')}>
          <Segmented
            label={t('settings.language')}
            options={LANGUAGES.map((value) => ({
              value,
              label: LANGUAGE_NAMES[value],
              testID: `language-${value}`,
            }))}
            value={language}
            onChange={(chosen) => attempt(change({ language: chosen }))}
          />
        </Labelled>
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
