import { format } from 'date-fns/format';
import { StatusBar } from 'expo-status-bar';
import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NameDialog } from '@/components/overlay/NameDialog';
import { showFailure } from '@/components/overlay/Toast';
import { PaletteContext } from '@/components/palette';
import { Screen } from '@/components/Screen';
import { JobView, showsJob } from '@/components/tool/JobView';
import { SavedDocuments } from '@/components/tool/Outcomes';
import { ToolFrame } from '@/components/tool/ToolFrame';
import { PALETTES } from '@/constants/theme';
import type { DocumentRecord } from '@/domain/document';
import { ignore } from '@/domain/ignore';
import { emptyScan } from '@/domain/scan';
import { useIsLocked } from '@/services/app-lock';
import { useJob } from '@/services/jobs/use-job';
import type { ScreenProps } from '@/services/navigation';
import { useRuntime } from '@/services/runtime-context';
import { saveScan } from '@/services/scans/save-scan';
import { ClosePrompt, ResumePrompt } from '../components/ScanPrompts';
import { useCameraAccess } from '../hooks/use-camera-access';
import { TOOL_OF_MODE, useFinish, useScan } from '../hooks/use-scan';
import type { GoTo, Step } from '../steps';
import { ScanSteps } from './ScanSteps';

type Prompt = 'resume' | 'close' | 'name';

export function ScannerScreen({ route, navigation }: ScreenProps<'scan'> | ScreenProps<'idCard'>): ReactNode {
  const { t } = useTranslation('scanner');
  const { scanner } = useRuntime();
  const { mode, pages } = useScan();
  const finish = useFinish();
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const job = useJob<DocumentRecord[]>(TOOL_OF_MODE[mode]);
  const hasPages = pages.length > 0;
  const [step, setStep] = useState<Step>(hasPages ? 'review' : 'capture');
  const [pageId, setPageId] = useState<string>();
  const [prompt, setPrompt] = useState<Prompt | null>(hasPages && !route.params?.resumes ? 'resume' : null);
  const [name, setName] = useState('');
  const wantedMode = route.name === 'idCard' ? 'idCard' : 'document';

  useLayoutEffect(() => {
    scanner.warmUp();
    if (scanner.state.getState().pages.length === 0) scanner.change(emptyScan(wantedMode)).catch(ignore);
  }, [scanner, wantedMode]);

  const dismiss = (): void => setPrompt(null);
  const goTo: GoTo = (next, id) => {
    setStep(next);
    if (id) setPageId(id);
  };

  function leave(): void {
    dismiss();
    navigation.goBack();
  }

  function discard(then: () => void): void {
    then();
    dismiss();
    scanner.clear(wantedMode).catch(showFailure);
  }

  function askForName(): void {
    setName(name || t(`name.${mode}`, { time: format(new Date(), 'yyyy-MM-dd HH.mm') }));
    setPrompt('name');
  }

  function save(chosen: string): void {
    setName(chosen);
    dismiss();
    void job.start((started) => saveScan(started, scanner, chosen, finish));
  }

  if (showsJob(job.state)) {
    return (
      <ToolFrame tool={TOOL_OF_MODE[mode]}>
        <JobView job={job} onRetry={() => save(name)} renderResult={(saved) => <SavedDocuments documents={saved} />} />
      </ToolFrame>
    );
  }
  return (
    <PaletteContext value={PALETTES.dark}>
      {isFocused && !isLocked && <StatusBar style="light" />}
      <Screen>
        <ScanSteps
          step={step}
          pageId={pageId}
          access={access}
          hasPrompt={prompt !== null}
          goTo={goTo}
          onSelect={setPageId}
          onSave={askForName}
          onClose={hasPages ? () => setPrompt('close') : leave}
        />
      </Screen>
      {prompt === 'resume' && <ResumePrompt onDismiss={dismiss} onDiscard={() => discard(() => goTo('capture'))} />}
      {prompt === 'close' && <ClosePrompt onDismiss={dismiss} onKeep={leave} onDiscard={() => discard(leave)} />}
      {prompt === 'name' && <NameDialog title={t('name.title')} initialName={name} onSave={save} onCancel={dismiss} />}
    </PaletteContext>
  );
}
