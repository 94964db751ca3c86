import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/Choices';
import { TextField } from '@/components/Fields';
import { Card } from '@/components/Surfaces';
import type { DocumentToolProps } from '@/components/tool/document-tool';
import { hasCode, toFailure } from '@/domain/errors';
import type { Wording } from '@/domain/lettering';
import { MARK_COLORS, type WatermarkStyle } from '@/domain/watermark';
import { describeFailure } from '@/services/formats';
import { asCopy } from '@/services/jobs/destinations';
import { LogoPicker } from '../components/LogoPicker';
import { MarkEditor } from '../components/MarkEditor';
import { useLogo } from '../hooks/use-logo';
import { useOutline } from '../hooks/use-outline';

const KINDS = ['text', 'logo'] as const;
const MAX_TEXT_LENGTH = 100;
const DEFAULTS: WatermarkStyle = {
  opacity: 0.3,
  rotationDeg: 45,
  position: 'c',
  fontSize: 80,
  color: MARK_COLORS.gray,
};

export function WatermarkTool({ document }: DocumentToolProps): ReactNode {
  const { t } = useTranslation('watermark');
  const [kind, setKind] = useState<(typeof KINDS)[number]>('text');
  const [typed, setTyped] = useState<string>();
  const wording: Wording = { text: typed ?? t('text.initial'), look: 'watermark' };
  const { data: outline, error } = useOutline(wording);
  const logoChoice = useLogo();
  const isLogo = kind === 'logo';
  const logo = isLogo ? logoChoice.logo : undefined;

  return (
    <MarkEditor
      tool="watermark"
      document={document}
      actionLabel={t('action')}
      defaults={DEFAULTS}
      art={isLogo ? logo?.preview : outline}
      isLogo={isLogo}
      hasOwnContent={Boolean(typed || logo)}
      contentFor={async (job) => (logo ? { logo: await job.uploadFile(logo.uri) } : wording)}
      destination={asCopy(document.record, t('copyLabel'))}
    >
      <Card>
        <Segments
          label={t('kind.label')}
          choices={KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        {isLogo ? (
          <LogoPicker {...logoChoice} />
        ) : (
          <TextField
            label={t('text.label')}
            value={wording.text}
            onChangeText={setTyped}
            maxLength={MAX_TEXT_LENGTH}
            returnKeyType="done"
            error={error && (hasCode(error, 'emptyText') ? t('text.empty') : describeFailure(toFailure(error)))}
          />
        )}
      </Card>
    </MarkEditor>
  );
}
