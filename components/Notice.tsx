import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAlert } from './announce';
import type { BoxProps } from './Box';
import { Icon, TONE_ICONS } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { CORNER, space, tones, type Tone } from './theme';

type Props = BoxProps & { tone?: Tone; title: string; message?: string; isFixed?: boolean };

export function Notice({
  tone = 'neutral',
  title,
  message,
  isFixed,
  children,
  style,
  ...rest
}: Props): ReactElement {
  const { color, wash } = tones[tone];
  useAlert(rest.role === 'alert' ? [title, message].filter(Boolean).join('\n') : undefined);
  return (
    <Stack gap="xs" style={[styles.notice, { backgroundColor: wash }, style]} {...rest}>
      <Row>
        <Icon name={TONE_ICONS[tone]} color={color} />
        <Text variant="strong" isFixed={isFixed}>
          {title}
        </Text>
      </Row>
      {message !== undefined && (
        <Text variant="small" isFixed={isFixed}>
          {message}
        </Text>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.md, borderRadius: CORNER } });
