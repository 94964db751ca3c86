import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { showFailure } from '@/components/overlay/Toast';
import { usePalette } from '@/components/palette';
import { Tappable, type TappableProps } from '@/components/Tappable';
import type { IconName } from '@/constants/icons';
import { RADIUS, SHADOW, type ColorName } from '@/constants/theme';
import { TOOLS } from '@/constants/tools';
import { shareDocuments } from '@/services/documents/share';
import { useRoutes } from '@/services/navigation';
import { useRuntime } from '@/services/runtime-context';
import type { Selection } from '../hooks/use-selection';
import { DeleteDialog } from './DeleteDialog';

function BarAction({ icon, color, ...tappable }: TappableProps & { icon: IconName; color?: ColorName }): ReactNode {
  return (
    <Tappable {...tappable} style={[layout.centered, styles.action]}>
      <Icon name={icon} color={color} />
      <Label type="badge" color={color} centered>
        {tappable.label}
      </Label>
    </Tappable>
  );
}

export function SelectionBar({ selection: { chosen, clear } }: { selection: Selection }): ReactNode {
  const { t } = useTranslation(['files', 'common', 'tools']);
  const runtime = useRuntime();
  const routes = useRoutes();
  const { card, line } = usePalette();
  const [isDeleting, setIsDeleting] = useState(false);
  const sharing = useMutation({ mutationFn: () => shareDocuments(runtime, chosen), onError: showFailure });
  return (
    <View style={[styles.bar, SHADOW.floating, { backgroundColor: card, borderColor: line }]}>
      <View style={[styles.group, styles.count]}>
        <IconButton icon="x" label={t('common:cancel')} onPress={clear} />
        <Label type="name" aria-live="polite">
          {t('selection.count', { count: chosen.length })}
        </Label>
      </View>
      <View style={styles.group}>
        <BarAction
          icon="share"
          label={t('common:share')}
          disabled={sharing.isPending}
          onPress={() => sharing.mutate()}
        />
        <BarAction
          icon={TOOLS.merge.icon}
          label={t('tools:merge.name')}
          disabled={chosen.length < 2}
          onPress={() => routes.navigate('merge', { documentIds: chosen.map(({ id }) => id) })}
        />
        <BarAction icon="trash-2" color="danger" label={t('common:delete')} onPress={() => setIsDeleting(true)} />
      </View>
      {isDeleting && <DeleteDialog documents={chosen} onConfirmed={clear} onCancel={() => setIsDeleting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // With long labels the actions take a line of their own.
  bar: { flexDirection: 'row', flexWrap: 'wrap', padding: 4, borderRadius: RADIUS.dialog, borderWidth: 1 },
  group: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, maxWidth: '100%' },
  count: { flexGrow: 4 },
  action: { flexGrow: 1, flexShrink: 1, minWidth: 52, minHeight: 52, paddingHorizontal: 6, gap: 2 },
});
