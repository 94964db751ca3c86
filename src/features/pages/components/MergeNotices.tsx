import type { ReactNode } from 'react';
import { InputNotices } from '@/components/tool/InputNotices';
import type { DocumentRecord } from '@/domain/document';
import type { ProtectionChoice } from '@/services/jobs/use-document-job';

/** Names the input whose protection the result takes, and each one that is signed. */
export function MergeNotices({
  documents,
  choice,
}: {
  documents: DocumentRecord[];
  choice: ProtectionChoice;
}): ReactNode {
  const protector = documents.find((each) => each.needsPassword) ?? documents.find((each) => each.isEncrypted);
  const distinct = new Map(documents.map((document) => [document.id, document]));
  return [...distinct].map(([id, record]) => (
    <InputNotices key={id} record={record} choice={id === protector?.id ? choice : undefined} />
  ));
}
