import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRows } from '@/components/Choices';
import type { DocumentToolProps } from '@/components/tool/document-tool';
import type { Wording } from '@/domain/lettering';
import { MARK_COLORS } from '@/domain/watermark';
import { asCopy } from '@/services/jobs/destinations';
import { MarkEditor } from '../components/MarkEditor';
import { useOutline } from '../hooks/use-outline';

/** Each stamp starts out in its badge's colour. */
const COLORS = { confidential: MARK_COLORS.red, draft: MARK_COLORS.gray, private: MARK_COLORS.blue };
const STAMPS = Object.keys(COLORS) as (keyof typeof COLORS)[];

export function StampTool({ document }: DocumentToolProps): ReactNode {
  const { t, i18n } = useTranslation(['watermark', 'common']);
  const [stamp, setStamp] = useState(STAMPS[0]);
  const name = t(`common:stamps.${stamp}`);
  // The capital of a Turkish i is İ.
  const wording: Wording = { text: name.toLocaleUpperCase(i18n.resolvedLanguage), look: 'stamp' };

  return (
    <MarkEditor
      tool="stamp"
      document={document}
      actionLabel={t('stamp.action')}
      defaults={{ opacity: 0.85, rotationDeg: 0, position: 'tr', fontSize: 22, color: COLORS[stamp] }}
      art={useOutline(wording).data}
      contentFor={async () => wording}
      destination={{ ...asCopy(document.record, name), stamp }}
    >
      <ChoiceRows
        label={t('stamp.label')}
        choices={STAMPS.map((value) => ({ value, label: t(`common:stamps.${value}`) }))}
        value={stamp}
        onChange={setStamp}
      />
    </MarkEditor>
  );
}
