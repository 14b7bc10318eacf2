import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { layout, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useProjectsState } from '../../context/ProjectsContext';
import { useWords } from '../../context/WordsContext';
import type { Project } from '../../utils/project/schema';
import type { Listing } from '../../utils/storage/repository';
import { sentences } from '../../utils/words/names';
import type { Words } from '../../utils/words/words';

type Props = {
  incoming: readonly Project[];
  onMerge: () => void;
  onReplace: () => void;
  onCancel: () => void;
};

function replaceConsequence({ projects, damaged, newer, strays }: Listing, words: Words): string {
  const { t } = words;
  const groups = [
    ['deletes', projects],
    ['deletesDamaged', damaged],
    ['keepsNewer', newer],
    ['keepsStrays', strays],
  ] as const;
  const fates = groups
    .filter(([, group]) => group.length > 0)
    .map(([fate, group]) => t(`backup.replace.${fate}`, { count: group.length }));
  return sentences(fates, words) || t('backup.replace.deletesNothing');
}

export function ImportPreview({ incoming, onMerge, onReplace, onCancel }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const listing = useProjectsState((state) => state);
  const idsHere = new Set(listing.projects.map(({ id }) => id));
  const count = incoming.filter(({ id }) => idsHere.has(id)).length;
  return (
    <Notice
      role="alert"
      title={t('backup.import.holds', { count: incoming.length })}
      message={count > 0 ? t('backup.import.alreadyHere', { count }) : t('backup.import.noneHere')}
    >
      {idsHere.size > 0 && <Text variant="small">{t('backup.import.choices')}</Text>}
      <Row wraps>
        <Button
          testID="import-merge"
          label={t('backup.import.merge')}
          kind="primary"
          isOneShot
          onPress={onMerge}
        />
        <Button label={t('common.cancel')} onPress={onCancel} />
        <ConfirmButton
          testID="import-replace"
          label={t('backup.replace.label')}
          style={layout.pushedRight}
          question={t('backup.replace.question')}
          consequence={replaceConsequence(listing, words)}
          onConfirm={onReplace}
        />
      </Row>
    </Notice>
  );
}
