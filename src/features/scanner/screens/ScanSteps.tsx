import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { missingSide } from '@/domain/scan';
import { useIsLocked } from '@/services/app-lock';
import { failuresOf, ImportState } from '../components/ImportState';
import type { CameraAccess } from '../hooks/use-camera-access';
import { usePhotoSources } from '../hooks/use-photo-sources';
import { useScan } from '../hooks/use-scan';
import type { GoTo, Step } from '../steps';
import { CaptureStep } from './CaptureStep';
import { CropStep } from './CropStep';
import { OrderStep } from './OrderStep';
import { ReviewStep } from './ReviewStep';

interface ScanStepsProps {
  step: Step;
  pageId?: string;
  access: CameraAccess;
  hasPrompt: boolean;
  goTo: GoTo;
  onSelect(pageId: string): void;
  onSave(): void;
  onClose(): void;
}

export function ScanSteps(props: ScanStepsProps): ReactNode {
  const { step, pageId, access, hasPrompt, goTo, onSelect, onSave, onClose } = props;
  const scan = useScan();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const page = scan.pages.find(({ id }) => id === pageId);
  const retaken = step === 'retake' ? page : undefined;
  const review = (id?: string): void => goTo('review', id);
  const sources = usePhotoSources(retaken?.id, review);
  const importing = sources.job.state;
  const isImporting = scan.picking !== null || importing.phase === 'running' || failuresOf(importing).length > 0;

  function renderStep(): ReactNode {
    const current = page ?? scan.pages.at(0);
    if (current && step === 'crop') return <CropStep page={current} onDone={() => review()} />;
    if (current && step === 'order') return <OrderStep page={current} onSelect={onSelect} onDone={() => review()} />;
    if (current && step === 'review' && !missingSide(scan)) {
      const fromCurrent: GoTo = (next, id = current.id) => goTo(next, id);
      return <ReviewStep page={current} goTo={fromCurrent} onSave={onSave} onClose={onClose} />;
    }
    return (
      <CaptureStep
        access={access}
        isCovered={!isFocused || isLocked || hasPrompt || isImporting}
        retaken={retaken}
        sources={sources}
        goTo={goTo}
        // The camera stays up for a document's next page.
        onCaptured={retaken || scan.mode === 'idCard' ? review : onSelect}
        onClose={onClose}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <ImportState job={sources.job} />
    </>
  );
}
