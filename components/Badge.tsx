import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, TONE_ICONS, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { CORNER, space, tones, type Tone } from './theme';

type Props = { label: string; tone: Tone; icon?: IconName; testID?: string };

export function Badge({ label, tone, icon = TONE_ICONS[tone], testID }: Props): ReactElement {
  const { color, wash } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: wash }]}>
      <Icon name={icon} color={color} size={18} />
      <Text testID={testID} variant="strong" color={color} isFixed>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: CORNER },
});
