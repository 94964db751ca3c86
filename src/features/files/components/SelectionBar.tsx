import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Action, ActionRow } from '@/components/Action';
import { IconButton } from '@/components/Button';
import { Label } from '@/components/Label';
import { showFailure } from '@/components/overlay/Toast';
import { usePalette } from '@/components/palette';
import { RADIUS, SHADOW } from '@/constants/theme';
import { TOOLS } from '@/constants/tools';
import { shareDocuments } from '@/services/documents/share';
import { useRoutes } from '@/services/navigation';
import { useRuntime } from '@/services/runtime-context';
import type { Selection } from '../hooks/use-selection';
import { DeleteDialog } from './DeleteDialog';

export function SelectionBar({ selection: { chosen, clear } }: { selection: Selection }): ReactNode {
  const { t } = useTranslation(['files', 'common', 'tools']);
  const runtime = useRuntime();
  const routes = useRoutes();
  const { card, line } = usePalette();
  const [isDeleting, setIsDeleting] = useState(false);
  const sharing = useMutation({ mutationFn: () => shareDocuments(runtime, chosen), onError: showFailure });
  return (
    <View style={[styles.bar, SHADOW.floating, { backgroundColor: card, borderColor: line }]}>
      <View style={styles.count}>
        <IconButton icon="x" label={t('common:cancel')} onPress={clear} />
        <Label type="name" aria-live="polite">
          {t('selection.count', { count: chosen.length })}
        </Label>
      </View>
      <ActionRow style={styles.actions}>
        <Action icon="share" label={t('common:share')} disabled={sharing.isPending} onPress={() => sharing.mutate()} />
        <Action
          icon={TOOLS.merge.icon}
          label={t('tools:merge.name')}
          disabled={chosen.length < 2}
          onPress={() => routes.navigate('merge', { documentIds: chosen.map(({ id }) => id) })}
        />
        <Action icon="trash-2" color="danger" label={t('common:delete')} onPress={() => setIsDeleting(true)} />
      </ActionRow>
      {isDeleting && <DeleteDialog documents={chosen} onConfirmed={clear} onCancel={() => setIsDeleting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // With long labels the actions take a line of their own.
  bar: { flexDirection: 'row', flexWrap: 'wrap', padding: 4, borderRadius: RADIUS.dialog, borderWidth: 1 },
  count: { flexDirection: 'row', alignItems: 'center', flexGrow: 4, maxWidth: '100%' },
  actions: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 0 },
});
