import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/Layout';
import { ScrollPane } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { useOpenEdit, useOpenProject } from '../../hooks/useProject';
import { addColorway } from '../../utils/project/childEdits';
import type { Colorway } from '../../utils/project/schema';
import type { Words } from '../../utils/words/words';
import { ColorwayCard } from './ColorwayCard';
import { NameDialog } from './NameDialog';

function suggestedName(colorways: readonly Colorway[], { t }: Words): string {
  for (let number = colorways.length + 1; ; number++) {
    const name = t('palette.suggestedName', { number });
    if (!colorways.some((colorway) => colorway.name === name)) return name;
  }
}

export function PaletteTab(): ReactElement {
  const words = useWords();
  const { t } = words;
  const colorways = useOpenProject((project) => project.colorways);
  const edit = useOpenEdit();
  const [isAdding, setAdding] = useState(false);
  const [opened] = useState(colorways);
  return (
    <ScrollPane>
      <Button
        label={t('palette.add')}
        icon="add"
        kind="primary"
        style={layout.start}
        onPress={() => setAdding(true)}
      />
      {colorways.length === 0 && <Text color={colors.muted}>{t('palette.none')}</Text>}
      {colorways.map((colorway) => (
        <ColorwayCard
          key={colorway.id}
          colorway={colorway}
          isNew={!opened.some(({ id }) => id === colorway.id)}
        />
      ))}
      {isAdding && (
        <NameDialog
          title={t('palette.new')}
          name={suggestedName(colorways, words)}
          save={(name) => edit(addColorway(name))}
          onClose={() => setAdding(false)}
        />
      )}
    </ScrollPane>
  );
}
