import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/Layout';
import { ScrollPane } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useOpenEdit, useOpenProject } from '../../hooks/useProject';
import { addColorway } from '../../utils/project/childEdits';
import { ColorwayCard } from './ColorwayCard';
import { NameDialog } from './NameDialog';

export function PaletteTab(): ReactElement {
  const project = useOpenProject((open) => open);
  const edit = useOpenEdit();
  const { colorways } = project;
  const [isAdding, setAdding] = useState(false);
  return (
    <ScrollPane>
      <Button
        label="Add colorway"
        icon="add"
        kind="primary"
        style={layout.start}
        onPress={() => setAdding(true)}
      />
      {colorways.length === 0 && (
        <Text color={colors.muted}>No colorways yet. Add one to try thread colours side by side.</Text>
      )}
      {colorways.map((colorway) => (
        <ColorwayCard key={colorway.id} colorway={colorway} edit={edit} />
      ))}
      {isAdding && (
        <NameDialog
          title="New colorway"
          name={`Colorway ${colorways.length + 1}`}
          save={(name) => edit(addColorway(name))}
          onClose={() => setAdding(false)}
        />
      )}
    </ScrollPane>
  );
}
