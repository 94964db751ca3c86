import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FailureState } from '@/components/FailureState';
import { BackHeader } from '@/components/Headers';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Dialog } from '@/components/overlay/Dialog';
import { showFailure, showToast } from '@/components/overlay/Toast';
import { Screen } from '@/components/Screen';
import { GUTTER } from '@/constants/theme';
import type { DocumentRecord } from '@/domain/document';
import { daysLeft, DAYS_KEPT } from '@/domain/retention';
import { useTrashedDocuments } from '@/services/library/queries';
import { useRuntime } from '@/services/runtime-context';
import { TrashedRow } from '../components/TrashedRow';

function idsOf(documents: DocumentRecord[]): string[] {
  return documents.map(({ id }) => id);
}

function EraseDialog({ documents, onClose }: { documents: DocumentRecord[]; onClose(): void }): ReactNode {
  const { t } = useTranslation('trash');
  const { library } = useRuntime();
  const count = documents.length;

  function erase(): void {
    onClose();
    library.erase(idsOf(documents)).catch(showFailure);
  }

  return (
    <Dialog
      title={count === 1 ? t('confirm.titleNamed', { name: documents[0].name }) : t('confirm.title', { count })}
      message={t('confirm.message')}
      confirm={{ label: t('erase'), look: 'danger', onPress: erase }}
      onCancel={onClose}
    />
  );
}

function TrashedList({ documents, listedAt }: { documents: DocumentRecord[]; listedAt: Date }): ReactNode {
  const { t } = useTranslation('trash');
  const { library } = useRuntime();
  const [doomed, setDoomed] = useState<DocumentRecord[] | null>(null);

  function restore(chosen: DocumentRecord[]): void {
    library.restore(idsOf(chosen)).then(() => showToast(t('restored')), showFailure);
  }

  return (
    <>
      <FlashList
        data={documents}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <TrashedRow
            document={item}
            daysLeft={daysLeft(item.deletedAt ?? '', listedAt)}
            onRestore={() => restore([item])}
            onErase={() => setDoomed([item])}
          />
        )}
        ListHeaderComponent={<Notice icon="clock" text={t('retention', { count: DAYS_KEPT })} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      <View style={layout.footer}>
        <ButtonRow>
          <Button look="raised" label={t('restoreAll')} onPress={() => restore(documents)} />
          <Button look="danger" label={t('eraseAll')} onPress={() => setDoomed(documents)} />
        </ButtonRow>
      </View>
      {doomed && <EraseDialog documents={doomed} onClose={() => setDoomed(null)} />}
    </>
  );
}

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation(['trash', 'common']);
  const { data: documents, dataUpdatedAt, isLoadingError, refetch } = useTrashedDocuments();
  const count = documents?.length;
  return (
    <Screen>
      <BackHeader title={t('title')} caption={count ? t('common:documentCount', { count }) : undefined} />
      {isLoadingError && <FailureState title={t('common:cannotStart')} onRetry={refetch} />}
      {count === 0 && <EmptyState icon="trash-2" title={t('empty')} message={t('retention', { count: DAYS_KEPT })} />}
      {documents && count !== 0 && <TrashedList documents={documents} listedAt={new Date(dataUpdatedAt)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: GUTTER } });
