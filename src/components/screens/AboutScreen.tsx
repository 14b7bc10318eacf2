import type { ReactElement } from 'react';
import { Stack } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { ScrollPane } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import type { ScreenProps } from '../routes';

const TOPICS = {
  'A planning reference':
    'Every length here is calculated for a perfect sphere. It does not replace measuring your own ball, or a teacher’s instruction.',
  'Marking only':
    'Temari Planning covers the division of the ball. Decorative stitch patterns are not included.',
  Privacy:
    'The app works offline. It has no account, ads, analytics or tracking. Your data leaves this device only when you export, share or print it.',
  'Keep a backup':
    'Projects are stored on this device alone and are not part of its cloud backup. Only an export survives a lost tablet: choose Backup in the menu.',
  Fonts: 'IBM Plex Sans and Zen Kaku Gothic New are used under the SIL Open Font License.',
};

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Page title="About" onBack={navigation.goBack}>
      <ScrollPane label="About">
        {Object.entries(TOPICS).map(([title, text]) => (
          <Stack key={title} gap="xs">
            <Text variant="heading">{title}</Text>
            <Text>{text}</Text>
          </Stack>
        ))}
      </ScrollPane>
    </Page>
  );
}
