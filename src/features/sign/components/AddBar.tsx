import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Action, ActionRow } from '@/components/Action';
import type { IconName } from '@/constants/icons';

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
    <ActionRow style={{ marginTop: 4 }}>
      {kinds.map((kind) => (
        <Action
          key={kind}
          icon={ICONS[kind]}
          color="brand"
          label={t(`add.${kind}`)}
          text={t(`kinds.${kind}`)}
          onPress={actions[kind]}
        />
      ))}
    </ActionRow>
  );
}
