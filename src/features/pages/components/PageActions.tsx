import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { showToast } from '@/components/overlay/Toast';
import { Card } from '@/components/Surfaces';
import { Tappable } from '@/components/Tappable';
import { GUTTER } from '@/constants/theme';
import { canStep, stepped, turned, without } from '../arrangement';
import type { ArrangementEditor } from '../hooks/use-arrangement';

const STEPS = [
  { step: -1, icon: 'arrow-left', label: 'organize.moveEarlier' },
  { step: 1, icon: 'arrow-right', label: 'organize.moveLater' },
] as const;

const TURNS = [
  { degrees: -90, icon: 'rotate-ccw', label: 'organize.turnLeft' },
  { degrees: 90, icon: 'rotate-cw', label: 'organize.turnRight' },
] as const;

/** What can be done to the selected pages. */
export function PageActions({ pages, chosen, change, choose }: ArrangementEditor): ReactNode {
  const { t } = useTranslation(['pages', 'common']);
  const hasNone = chosen.size === 0;
  const selectLabel = t(hasNone ? 'organize.selectAll' : 'organize.selectNone');

  function remove(): void {
    if (chosen.size === pages.length) showToast(t('organize.lastPage'));
    else change(without(pages, chosen));
  }

  return (
    <Card style={styles.bar}>
      <View style={[layout.row, styles.summary]}>
        <Label type="hint" color="muted" aria-live="polite" style={layout.fill}>
          {t('organize.selected', { chosen: chosen.size, total: pages.length })}
        </Label>
        <Tappable label={selectLabel} onPress={() => choose(hasNone ? pages : [])} style={styles.select}>
          <Label type="hint" color="brand">
            {selectLabel}
          </Label>
        </Tappable>
      </View>
      <View style={styles.buttons}>
        {STEPS.map(({ step, icon, label }) => (
          <IconButton
            key={label}
            icon={icon}
            label={t(label)}
            disabled={!canStep(pages, chosen, step)}
            onPress={() => change(stepped(pages, chosen, step))}
          />
        ))}
        {TURNS.map(({ degrees, icon, label }) => (
          <IconButton
            key={label}
            icon={icon}
            label={t(label)}
            disabled={hasNone}
            onPress={() => change(turned(pages, chosen, degrees))}
          />
        ))}
        <IconButton icon="trash-2" color="danger" label={t('common:delete')} disabled={hasNone} onPress={remove} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: GUTTER, marginTop: 4, padding: 0, gap: 0 },
  summary: { paddingHorizontal: GUTTER },
  select: { minHeight: 44, maxWidth: '50%', justifyContent: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 4 },
});
