import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { Tappable } from '@/components/Tappable';
import type { IconName } from '@/constants/icons';
import { TAB_GUTTER } from '@/constants/theme';

const ICONS = { signature: 'pen-tool', text: 'type', date: 'calendar', tick: 'check', fields: 'list' } satisfies Record<
  string,
  IconName
>;

type AddKind = keyof typeof ICONS;

/** A button for each action that is given. */
export function AddBar(actions: Partial<Record<AddKind, () => void>>): ReactNode {
  const { t } = useTranslation('sign');
  const kinds = (Object.keys(ICONS) as AddKind[]).filter((kind) => actions[kind]);
  return (
    <View style={styles.bar}>
      {kinds.map((kind) => (
        <Tappable
          key={kind}
          kind="tab"
          label={t(`add.${kind}`)}
          onPress={actions[kind]}
          style={[layout.centered, styles.button]}
        >
          <Icon name={ICONS[kind]} color="brand" />
          <Label type="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {t(`kinds.${kind}`)}
          </Label>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: TAB_GUTTER },
  button: { flexGrow: 1, flexShrink: 1, minWidth: 52, minHeight: 54, gap: 2 },
});
