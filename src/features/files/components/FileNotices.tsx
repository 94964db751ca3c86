import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { TAB_GUTTER } from '@/constants/theme';
import { describeFailure } from '@/services/formats';
import { useRoutes } from '@/services/navigation';
import { useUnfinishedScan } from '@/services/scans/unfinished';
import type { Importer } from '../hooks/use-import';

/** What still needs the user: files that were refused, files that wait for a converter, and a scan that is not saved. */
export function FileNotices({
  importer: { refusals, dismissRefusals, conversions },
}: {
  importer: Importer;
}): ReactNode {
  const { t } = useTranslation(['files', 'common']);
  const routes = useRoutes();
  const scan = useUnfinishedScan();
  const isCard = scan?.mode === 'idCard';
  const refused = [t('notices.refused', { count: refusals.length }), ...refusals.map(describeFailure)];
  if (refusals.length === 0 && conversions.waitingCount === 0 && !scan) return null;
  return (
    <ScrollView style={styles.scroller} contentContainerStyle={styles.notices}>
      {refusals.length > 0 && (
        <Notice tone="danger" text={refused.join('\n')}>
          <IconButton icon="x" color="danger" label={t('dismiss')} onPress={dismissRefusals} />
        </Notice>
      )}
      {conversions.waitingCount > 0 && (
        <Notice icon="file-plus" text={t('notices.waiting', { count: conversions.waitingCount })}>
          <IconButton icon="x" color="brand" label={t('notices.leaveOut')} onPress={conversions.discard} />
          <IconButton
            icon="arrow-right"
            color="brand"
            label={t('notices.convertNext')}
            onPress={conversions.openNext}
          />
        </Notice>
      )}
      {scan && (
        <Notice
          tone="caution"
          icon="camera"
          text={isCard ? t('notices.unfinishedCard') : t('notices.unfinishedScan', { count: scan.pageCount })}
        >
          <IconButton
            icon="arrow-right"
            color="caution"
            label={t('notices.resumeScan')}
            onPress={() => routes.navigate(isCard ? 'idCard' : 'scan', { resumes: true })}
          />
        </Notice>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, maxHeight: '35%', marginTop: 8 },
  notices: { paddingHorizontal: TAB_GUTTER, gap: 8 },
});
