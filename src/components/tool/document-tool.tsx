import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TOOLS } from '@/constants/tools';
import type { DocumentRecord } from '@/domain/document';
import type { DocumentToolId, DocumentToolParams } from '@/domain/routes';
import type { OpenDocument } from '@/services/documents/open-documents';
import { useOpenDocument } from '@/services/documents/use-open-document';
import { useDocumentRecord } from '@/services/library/queries';
import { Button } from '../Button';
import { DocumentPicker } from '../document/DocumentPicker';
import { OpeningView } from '../document/OpeningView';
import { EmptyState } from '../EmptyState';
import { AccessNotice } from './AccessNotice';
import { ToolFrame } from './ToolFrame';

export interface DocumentToolProps {
  document: OpenDocument;
  /** The user typed its password on this screen, and not on an earlier one. */
  wasUnlockedHere: boolean;
}

interface GateProps {
  tool: DocumentToolId;
  Tool: ComponentType<DocumentToolProps>;
}

function OpenGate({ tool, Tool, record }: GateProps & { record: DocumentRecord }): ReactNode {
  const opening = useOpenDocument(record);
  const [wasLocked, setWasLocked] = useState(false);
  if (opening.phase === 'locked' && !wasLocked) setWasLocked(true);
  if (opening.phase === 'open') return <Tool document={opening.document} wasUnlockedHere={wasLocked} />;
  return (
    <ToolFrame tool={tool} caption={record.name}>
      <OpeningView opening={opening} />
    </ToolFrame>
  );
}

function PickGate({ tool, Tool }: GateProps): ReactNode {
  const { t } = useTranslation(['common', 'tools']);
  const [record, setRecord] = useState<DocumentRecord>();
  const [isPicking, setIsPicking] = useState(true);
  if (record) return <OpenGate tool={tool} Tool={Tool} record={record} />;
  return (
    <ToolFrame tool={tool}>
      <EmptyState icon={TOOLS[tool].icon} title={t('pick.first')} message={t(`tools:${tool}.caption`)}>
        <Button label={t('pick.one')} onPress={() => setIsPicking(true)} />
        <AccessNotice tool={tool} />
      </EmptyState>
      {isPicking && <DocumentPicker onPick={([picked]) => setRecord(picked)} onClose={() => setIsPicking(false)} />}
    </ToolFrame>
  );
}

function FindGate({ tool, Tool, documentId }: GateProps & { documentId: string }): ReactNode {
  const { data, isPending } = useDocumentRecord(documentId);
  // The tool keeps the revision that it began with, so that its result still shows once it has replaced that.
  const [record, setRecord] = useState(data);
  if (!record && data) setRecord(data);
  if (record) return <OpenGate tool={tool} Tool={Tool} record={record} />;
  return (
    <ToolFrame tool={tool}>
      <OpeningView
        opening={isPending ? { phase: 'loading' } : { phase: 'failed', failure: { code: 'fileMissing', details: {} } }}
      />
    </ToolFrame>
  );
}

/** Makes the screen of a tool that works on one document. It picks, unlocks and opens that before `Tool` is shown. */
export function documentTool(
  tool: DocumentToolId,
  Tool: GateProps['Tool'],
): (props: { route: { params?: DocumentToolParams } }) => ReactNode {
  return function DocumentToolScreen({ route }) {
    const documentId = route.params?.documentId;
    return documentId ? (
      <FindGate tool={tool} Tool={Tool} documentId={documentId} />
    ) : (
      <PickGate tool={tool} Tool={Tool} />
    );
  };
}
