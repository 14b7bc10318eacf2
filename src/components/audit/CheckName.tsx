import type { ReactElement } from 'react';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { Pin } from '../../utils/divisions/definition';
import { PinDot } from '../globe/PinDot';

type Props = { name: string; pins: readonly Pin[]; isFixed?: boolean };

/** A row's or a pair's name, with the colours of its pins. */
export const CheckName = ({ name, pins, isFixed }: Props): ReactElement => (
  <Row gap="xs">
    {pins.map((pin) => (
      <PinDot key={pin.label} pin={pin} size={14} />
    ))}
    <Text variant="strong" isFixed={isFixed}>
      {name}
    </Text>
  </Row>
);
