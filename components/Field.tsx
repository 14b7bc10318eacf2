import type { ReactElement, ReactNode } from 'react';
import { useAlert } from './announce';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { colors } from './theme';

export function FieldError({ message }: { message: string }): ReactElement {
  useAlert(message);
  return (
    <Row gap="xs" role="alert">
      <Icon name="alert-circle" color={colors.fail} size={18} />
      <Text variant="small" color={colors.fail}>
        {message}
      </Text>
    </Row>
  );
}

type LabelProps = { label: string; hint?: string; error?: string };

/** A control between its label and its error or hint. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="small" color={colors.muted}>
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export const Field = ({ label, hint, error, ...input }: InputProps & LabelProps): ReactElement => (
  <Labelled label={label} hint={hint} error={error}>
    <Input aria-label={label} isInvalid={error !== undefined} {...input} />
  </Labelled>
);
