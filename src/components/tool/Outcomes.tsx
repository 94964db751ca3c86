import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import type { DocumentRecord } from '@/domain/document';
import type { Failure } from '@/domain/errors';
import { shareDocuments } from '@/services/documents/share';
import { describeFailure, formatSize } from '@/services/formats';
import { useRoutes } from '@/services/navigation';
import { useRuntime } from '@/services/runtime-context';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { layout } from '../layout';
import { showFailure } from '../overlay/Toast';
import { usePalette } from '../palette';
import { Card } from '../Surfaces';

interface FailureCardProps {
  failure: Failure;
  onRetry(): void;
  onBack(): void;
}

export function FailureCard({ failure, onRetry, onBack }: FailureCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('job.failed')} style={{ borderColor: usePalette().danger }}>
      <Label role="alert">{describeFailure(failure)}</Label>
      <Button label={t('retry')} onPress={onRetry} />
      <Button look="raised" label={t('job.backToOptions')} onPress={onBack} />
    </Card>
  );
}

interface SuccessProps {
  title: string;
  name: string;
  caption: string;
  /** Notices and buttons, above Done. */
  children: ReactNode;
}

export function Success({ title, name, caption, children }: SuccessProps): ReactNode {
  const { t } = useTranslation();
  const routes = useRoutes();
  return (
    <View style={layout.stack}>
      <View style={[layout.centered, styles.summary]}>
        <View style={[layout.centered, styles.circle, { backgroundColor: usePalette().goodWash }]}>
          <Icon name="check" size={36} color="good" />
        </View>
        <Label type="title" role="heading" aria-live="polite" centered>
          {title}
        </Label>
        <Label centered style={styles.name}>
          {name}
        </Label>
        <Label type="caption" color="muted" centered>
          {caption}
        </Label>
      </View>
      {children}
      <Button look="plain" label={t('done')} onPress={() => routes.goBack()} />
    </View>
  );
}

/** The result of a job that saved documents. */
export function SavedDocuments({
  documents,
  children,
}: {
  documents: DocumentRecord[];
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const routes = useRoutes();
  const [first] = documents;
  const isSingle = documents.length === 1;
  const total = (field: 'pageCount' | 'sizeBytes'): number => documents.reduce((sum, each) => sum + each[field], 0);

  function open(): void {
    routes.popTo('tabs', { screen: 'files' });
    if (isSingle) routes.navigate('viewer', { documentId: first.id });
  }

  return (
    <Success
      title={t('job.saved')}
      name={isSingle ? first.name : t('documentCount', { count: documents.length })}
      caption={`${t('pageCount', { count: total('pageCount') })} • ${formatSize(total('sizeBytes'))}`}
    >
      {children}
      <Button label={t(isSingle ? 'open' : 'job.showInFiles')} onPress={open} />
      <Button
        look="raised"
        icon="share"
        label={t('share')}
        onPress={() => shareDocuments(runtime, documents).catch(showFailure)}
      />
    </Success>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6, paddingVertical: 24 },
  circle: { width: 72, height: 72, borderRadius: RADIUS.round, marginBottom: 10 },
  name: { alignSelf: 'stretch' },
});
