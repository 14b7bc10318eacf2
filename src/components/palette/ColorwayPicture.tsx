import type { ReactElement } from 'react';
import { Row, Stack } from '../../../components/Layout';
import { Swatch } from '../../../components/Swatch';
import { useDivision } from '../../hooks/useProject';
import { ballColorsOf, hexOf } from '../../utils/project/ballColors';
import { SLOT_KEYS } from '../../utils/project/enums';
import type { Colorway } from '../../utils/project/schema';
import { DivisionPicture } from '../globe/DivisionPicture';

const ACCENTS = SLOT_KEYS.filter((key) => key.startsWith('accent'));

/** This project's ball in a colorway, with the accents beside it. */
export function ColorwayPicture({ slots, size }: { slots: Colorway['slots']; size: number }): ReactElement {
  const { code } = useDivision();
  return (
    <Row testID="colorway-ball" gap="xs">
      <DivisionPicture code={code} size={size} {...ballColorsOf(slots)} />
      <Stack gap="xs">
        {ACCENTS.map((key) => (
          <Swatch key={key} color={hexOf(slots, key)} size={size / 6} />
        ))}
      </Stack>
    </Row>
  );
}
