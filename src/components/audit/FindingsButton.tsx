import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { layout } from '../../../components/Layout';
import { colors } from '../../../components/theme';
import { plural } from '../../utils/text';
import { Findings } from './Findings';

/** On a phone the findings follow the rows. This brings them up from anywhere in the list. */
export function FindingsButton({ onShow, ...view }: ComponentProps<typeof Findings>): ReactElement | null {
  const [isOpen, setOpen] = useState(false);
  if (view.findings.length === 0 && !isOpen) return null;
  return (
    <>
      <Button
        label={plural(view.findings.length, 'finding')}
        icon="warning-outline"
        kind="quiet"
        isFixed
        style={[layout.start, { backgroundColor: colors.goldWash }]}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title="Findings" cancelLabel="Close" onCancel={() => setOpen(false)}>
          <Findings
            {...view}
            onShow={(focus) => {
              setOpen(false);
              onShow(focus);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
