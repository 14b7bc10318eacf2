import type { ReactElement } from 'react';
import { layout } from '../../../components/Layout';
import { useServices } from '../../context/ServicesContext';
import { useWords } from '../../context/WordsContext';
import { useHandOff } from '../../hooks/useHandOff';
import { fileNameFor } from '../../utils/fileName';
import { utf8Bytes } from '../../utils/text';
import { ShareButton } from '../ShareButton';

type Props = { fileTitle: string; read: () => string | Promise<string> };

/** Hands over stored text just as it is. */
export function RawExportButton({ fileTitle, read }: Props): ReactElement {
  const { t } = useWords();
  const { share } = useServices();
  const handOff = useHandOff();
  const file = { name: fileNameFor(fileTitle, 'txt'), mimeType: 'text/plain' };
  return (
    <ShareButton
      label={t('storage.exportRaw')}
      style={layout.start}
      onShare={(anchor) => handOff(async () => share({ ...file, bytes: utf8Bytes(await read()) }, anchor))}
    />
  );
}
