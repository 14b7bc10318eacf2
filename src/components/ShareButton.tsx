import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { Anchor } from '../utils/services';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & { onShare: (anchor?: Anchor) => void };

/** An iPad's share sheet points at the spot that was tapped. */
export function ShareButton({ onShare, ...button }: Props): ReactElement {
  return (
    <Button
      icon="share-outline"
      isOneShot
      {...button}
      onPress={(event) => {
        const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
        onShare(x !== undefined && y !== undefined ? { x, y, width: 1, height: 1 } : undefined);
      }}
    />
  );
}
