import type { ReactElement } from 'react';
import { Swatch } from '../../../components/Swatch';
import type { Pin } from '../../utils/divisions/definition';
import { PIN_COLORS } from '../pinColors';

/** The colour of a pin's head, to stand beside its name. Decoration only. */
export const PinDot = ({ pin, size = 14 }: { pin: Pick<Pin, 'color'>; size?: number }): ReactElement => (
  <Swatch color={PIN_COLORS[pin.color].head} size={size} />
);
