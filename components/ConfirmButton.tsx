import { useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  question: string;
  consequence?: string;
  onConfirm: () => void;
};

/** A destructive action that asks first. */
export function ConfirmButton({ question, consequence, onConfirm, ...button }: Props): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const ask = (): void => {
    // A field still being typed in saves now, not after the action.
    Keyboard.dismiss();
    setAsking(true);
  };
  const confirm = (): void => {
    setAsking(false);
    onConfirm();
  };
  return (
    <>
      <Button kind="quietDanger" icon="trash-outline" onPress={ask} {...button} />
      {isAsking && (
        <Dialog
          title={question}
          message={consequence}
          confirmLabel={button.label}
          isDestructive
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
