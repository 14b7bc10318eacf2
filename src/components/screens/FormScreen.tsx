import type { ReactElement } from 'react';
import { ProjectForm } from '../form/ProjectForm';
import type { ScreenProps } from '../routes';

export function FormScreen({ navigation, route }: ScreenProps<'Form'>): ReactElement {
  const { projectId } = route.params;
  return (
    <ProjectForm
      projectId={projectId}
      onBack={navigation.goBack}
      onSaved={(savedId) =>
        projectId ? navigation.goBack() : navigation.replace('Hub', { projectId: savedId })
      }
    />
  );
}
