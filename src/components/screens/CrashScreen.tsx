import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { ScrollPane } from '../../../components/ScrollPane';
import { messageOf } from '../../utils/text';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Page title="Something went wrong">
      <ScrollPane>
        <Notice
          tone="fail"
          title="This screen could not be shown. Your saved projects are safe."
          message={messageOf(error)}
        />
        <Button label="Back to projects" kind="primary" onPress={() => resetErrorBoundary()} />
      </ScrollPane>
    </Page>
  );
}
