import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { colors } from './theme';

export const FieldError = ({ message }: { message: string }): ReactElement => (
  <Row gap="xs" role="alert">
    <Icon name="alert-circle" color={colors.fail} size={18} />
    <Text variant="small" color={colors.fail}>
      {message}
    </Text>
  </Row>
);

type Props = InputProps & { label: string; hint?: string; error?: string };

export function Field({ label, hint, error, ...input }: Props): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <Input aria-label={label} isInvalid={error !== undefined} {...input} />
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="small" color={colors.muted}>
          {hint}
        </Text>
      )}
    </Stack>
  );
}
