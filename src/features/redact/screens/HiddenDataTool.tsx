import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '@/components/Label';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/Rows';
import { Card } from '@/components/Surfaces';
import type { DocumentToolProps } from '@/components/tool/document-tool';
import { InputNotices } from '@/components/tool/InputNotices';
import { FailureCard } from '@/components/tool/Outcomes';
import { ProgressCard } from '@/components/tool/ProgressCard';
import { ToolScreen } from '@/components/tool/ToolScreen';
import type { Finding } from '@/engine/redact/hidden-data';
import { asCopy } from '@/services/jobs/destinations';
import { useDocumentJob } from '@/services/jobs/use-document-job';
import { useJob } from '@/services/jobs/use-job';
import { useRoutes } from '@/services/navigation';

interface FindingsProps {
  findings: Finding[];
  kept: Finding['kind'][];
  onKeep(kinds: Finding['kind'][]): void;
}

function Findings({ findings, kept, onKeep }: FindingsProps): ReactNode {
  const { t } = useTranslation('redact');
  if (findings.length === 0) return <Notice tone="good" text={t('hidden.none')} />;
  return (
    <Card title={t('hidden.title')}>
      <View>
        {findings.map(({ kind, count, examples }) => (
          <SwitchRow
            key={kind}
            label={t(`hidden.kinds.${kind}`, { total: count })}
            hint={examples.length > 0 ? examples.join(' • ') : undefined}
            disabled={kind === 'revisions'}
            value={!kept.includes(kind)}
            onChange={(isRemoved) => onKeep(isRemoved ? kept.filter((other) => other !== kind) : [...kept, kind])}
          />
        ))}
      </View>
      <Label type="caption" color="muted">
        {t('hidden.effect')}
      </Label>
    </Card>
  );
}

export function HiddenDataTool({ document }: DocumentToolProps): ReactNode {
  const { t } = useTranslation('redact');
  const routes = useRoutes();
  const { record } = document;
  const control = useDocumentJob('hiddenData', document);
  const { state: search, start } = useJob<Finding[]>();
  const [kept, setKept] = useState<Finding['kind'][]>([]);

  const look = (): void => void start((job) => job.run('findHiddenData', { source: document.source }));
  const lookOnArrival = useEffectEvent(look);
  useEffect(() => lookOnArrival(), []);

  function save(): void {
    void control.start(async (job, source) => {
      const pdf = await job.run('removeHiddenData', { source, kept });
      return job.save([{ pdf, ...asCopy(record, t('hidden.copyLabel')) }]);
    });
  }

  const hasWork = search.phase === 'done' && search.result.length > kept.length;
  return (
    <ToolScreen
      tool="hiddenData"
      caption={record.name}
      job={control}
      action={{ label: t('hidden.action'), disabled: !hasWork, onPress: save }}
    >
      {search.phase === 'running' && <ProgressCard jobId={search.id} onCancel={() => routes.goBack()} />}
      {search.phase === 'failed' && (
        <FailureCard failure={search.failure} onRetry={look} onBack={() => routes.goBack()} />
      )}
      {search.phase === 'done' && <Findings findings={search.result} kept={kept} onKeep={setKept} />}
      {hasWork && <InputNotices record={record} choice={control} />}
    </ToolScreen>
  );
}
