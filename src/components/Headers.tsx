import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { FIXED, RADIUS, TAB_GUTTER } from '@/constants/theme';
import { useRoutes } from '@/services/navigation';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Label } from './Label';
import { layout } from './layout';
import { BrandGradient } from './Surfaces';
import { Tappable, type TappableProps } from './Tappable';

interface HeaderProps {
  title: string;
  /** HeaderButtons, at the title's side. */
  actions?: ReactNode;
}

/** Opens a tab. Its children go under the title. */
export function HeaderCard({ title, actions, children }: HeaderProps & { children?: ReactNode }): ReactNode {
  return (
    <BrandGradient style={[styles.card, styles.tall]}>
      <View style={[layout.tightRow, styles.titleRow]}>
        <Label type="heading" color="onGradient" role="heading" style={layout.fill}>
          {title}
        </Label>
        {actions}
      </View>
      {children}
    </BrandGradient>
  );
}

/** Opens a screen of the stack, with a way back. */
export function BackHeader({ title, caption, actions }: HeaderProps & { caption?: string }): ReactNode {
  const { t } = useTranslation();
  const routes = useRoutes();
  return (
    <BrandGradient style={[styles.card, styles.slim]}>
      <IconButton icon="arrow-left" color="onGradient" label={t('back')} onPress={() => routes.goBack()} />
      <View style={layout.rowText}>
        <Label type="button" color="onGradient" role="heading">
          {title}
        </Label>
        {caption !== undefined && (
          <Label type="caption" color="onGradient" numberOfLines={1} ellipsizeMode="middle">
            {caption}
          </Label>
        )}
      </View>
      {actions}
    </BrandGradient>
  );
}

export function HeaderButton({
  icon,
  isIconOnly,
  ...tappable
}: TappableProps & { icon: IconName; isIconOnly?: boolean }): ReactNode {
  return (
    <Tappable hitSlop={4} {...tappable} style={[layout.centered, styles.button]}>
      <Icon name={icon} size={18} color="onGradient" />
      {!isIconOnly && (
        <Label type="tab" color="onGradient">
          {tappable.label}
        </Label>
      )}
    </Tappable>
  );
}

export function UndoButton(press: Pick<TappableProps, 'disabled' | 'onPress'>): ReactNode {
  const { t } = useTranslation();
  return <HeaderButton isIconOnly icon="corner-up-left" label={t('undo')} {...press} />;
}

const styles = StyleSheet.create({
  card: { marginHorizontal: TAB_GUTTER, marginTop: 8, borderRadius: RADIUS.header },
  tall: { paddingHorizontal: 20, paddingVertical: 16, gap: 12 },
  slim: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 6, paddingRight: 12 },
  titleRow: { minHeight: 40 },
  button: {
    flexDirection: 'row',
    gap: 6,
    minHeight: 40,
    minWidth: 40,
    paddingHorizontal: 10,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    backgroundColor: FIXED.headerButton,
    borderColor: FIXED.headerButtonBorder,
  },
});
