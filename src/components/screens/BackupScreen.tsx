import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { Card, layout, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { ScrollPane } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { useProjectsState } from '../../context/ProjectsContext';
import { useBackup } from '../../hooks/useBackup';
import { plural } from '../../utils/text';
import { StorageNotices } from '../list/StorageNotices';
import type { ScreenProps } from '../routes';
import { ShareButton } from '../ShareButton';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { status, projects, damaged } = useProjectsState((state) => state);
  const { exportAll, saveToFolder, importState, pickFile, importPicked, cancelImport } = useBackup();
  const canExport = status === 'ready' && projects.length > 0;
  const here = plural(projects.length, 'project');
  const damagedHere = damaged.length > 0 && plural(damaged.length, 'damaged project');
  return (
    <Page title="Backup" onBack={navigation.goBack}>
      <ScrollPane>
        <StorageNotices />
        <Card gap="md">
          <Text variant="heading">Export</Text>
          <Text>
            {canExport
              ? `One editable JSON file of your ${here}, archived ones included. Only an export survives a lost tablet.`
              : 'There is nothing to export.'}
          </Text>
          {damagedHere && <Notice tone="caution" title={`The export leaves out ${damagedHere}.`} />}
          <Row wraps>
            <ShareButton
              testID="backup-export"
              label="Export"
              kind="primary"
              disabled={!canExport}
              onShare={exportAll}
            />
            {saveToFolder && (
              <Button
                label="Save to a folder"
                icon="folder-outline"
                disabled={!canExport}
                onPress={saveToFolder}
              />
            )}
          </Row>
        </Card>
        <Card gap="md">
          <Text variant="heading">Import</Text>
          <Text>
            Choose a backup of up to 20 MB, with up to 1 MB for each project. It is checked before anything is
            written.
          </Text>
          <Button
            testID="backup-import"
            label={importState.step === 'working' ? 'Working…' : 'Choose a file'}
            icon="download-outline"
            style={layout.start}
            disabled={status !== 'ready' || importState.step === 'working'}
            onPress={pickFile}
          />
          {importState.step === 'failed' && (
            <Notice
              testID="import-error"
              role="alert"
              tone="fail"
              title="Nothing was imported"
              message={importState.message}
            />
          )}
          {importState.step === 'done' && <Notice role="alert" tone="pass" title={importState.message} />}
          {importState.step === 'preview' && (
            <Notice
              role="alert"
              title={`This backup holds ${plural(importState.projects.length, 'project')}.`}
              message="Merge adds them beside yours. Replace all deletes yours."
            >
              <Row wraps>
                <Button
                  testID="import-merge"
                  label="Merge"
                  kind="primary"
                  onPress={() => importPicked('merge')}
                />
                <Button label="Cancel" onPress={cancelImport} />
                <ConfirmButton
                  testID="import-replace"
                  label="Replace all"
                  style={layout.pushedRight}
                  question="Replace all projects?"
                  consequence={`This deletes the ${here}${damagedHere ? ` and ${damagedHere}` : ''} on this device. It cannot be undone.`}
                  onConfirm={() => importPicked('replaceAll')}
                />
              </Row>
            </Notice>
          )}
        </Card>
      </ScrollPane>
    </Page>
  );
}
