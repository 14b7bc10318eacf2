import type { ReactElement } from 'react';
import { Stack } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { ScrollPane } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { useWords } from '../../context/WordsContext';
import type { ScreenProps } from '../routes';

const TOPICS = ['reference', 'scope', 'privacy', 'backup', 'translation', 'fonts'] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useWords();
  return (
    <Page title={t('about.title')} onBack={navigation.goBack}>
      <ScrollPane label={t('about.title')}>
        {TOPICS.map((topic) => (
          <Stack key={topic} gap="xs">
            <Text variant="heading">{t(`about.${topic}.title`)}</Text>
            <Text>{t(`about.${topic}.text`)}</Text>
          </Stack>
        ))}
      </ScrollPane>
    </Page>
  );
}
