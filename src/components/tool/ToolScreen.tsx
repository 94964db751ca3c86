import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import type { DocumentRecord } from '@/domain/document';
import type { ToolId } from '@/domain/routes';
import type { JobControl } from '@/services/jobs/use-job';
import { Button } from '../Button';
import { layout } from '../layout';
import { LeaveGuard } from '../overlay/LeaveGuard';
import { AccessNotice } from './AccessNotice';
import { JobView, showsJob } from './JobView';
import { SavedDocuments } from './Outcomes';
import { ToolFrame } from './ToolFrame';

interface ToolAction {
  /** The tool's verb. */
  label: string;
  disabled?: boolean;
  /** Starts the job. Retry calls it too. */
  onPress(): void;
}

type ResultView<Result> = (result: Result) => ReactNode;

type ToolScreenProps<Result> = {
  tool: ToolId;
  /** The input's name. */
  caption?: string;
  headerActions?: ReactNode;
  job: Omit<JobControl<Result>, 'start'>;
  action: ToolAction;
  /** Leaving asks first. */
  hasChanges?: boolean;
  /** For an editor or a list that does its own scrolling and padding. */
  fillsScreen?: boolean;
  /** The options. They stay mounted while the job runs. */
  children: ReactNode;
} & ([Result] extends [DocumentRecord[]]
  ? { renderResult?: ResultView<Result> }
  : { renderResult: ResultView<Result> });

function renderSaved(documents: unknown): ReactNode {
  return <SavedDocuments documents={documents as DocumentRecord[]} />;
}

/** Options, then progress, then the result. */
export function ToolScreen<Result>(props: ToolScreenProps<Result>): ReactNode {
  const { tool, caption, headerActions, job, action, hasChanges = false, fillsScreen, children } = props;
  const renderResult: ResultView<Result> = props.renderResult ?? renderSaved;
  const { state } = job;
  const showsOptions = !showsJob(state);

  function act(): void {
    Keyboard.dismiss();
    action.onPress();
  }

  return (
    <ToolFrame tool={tool} caption={caption} actions={showsOptions && headerActions}>
      <View style={showsOptions ? layout.fill : styles.hidden}>
        {fillsScreen ? (
          <View style={layout.fill}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.page}>
            {children}
          </ScrollView>
        )}
        <View style={layout.footer}>
          <AccessNotice tool={tool} />
          <Button {...action} onPress={act} />
        </View>
      </View>
      {!showsOptions && <JobView job={job} onRetry={act} renderResult={renderResult} />}
      <LeaveGuard hasChanges={hasChanges && state.phase !== 'done'} />
    </ToolFrame>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
