import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { JumpDialog } from '@/components/page/JumpDialog';
import { Tappable } from '@/components/Tappable';
import { TOUCH_TARGET } from '@/constants/theme';
import { useRoutes } from '@/services/navigation';
import { Bar } from './Bar';

interface Reading {
  page: number;
  pageCount: number;
  onJump(page: number): void;
  onFind(): void;
}

interface TitleBarProps {
  name?: string;
  onActions?(): void;
  /** Set once the document is open. */
  reading?: Reading;
}

function PageButton({ page, pageCount, onJump }: Reading): ReactNode {
  const { t } = useTranslation('viewer');
  const [isAsking, setIsAsking] = useState(false);
  const position = t('position', { page, total: pageCount });
  return (
    <>
      <Tappable
        label={position}
        accessibilityHint={t('jump.title')}
        onPress={() => setIsAsking(true)}
        style={styles.position}
      >
        <Label type="caption" color="brand" numberOfLines={1}>
          {position}
        </Label>
        <Icon name="chevron-down" size={14} color="brand" />
      </Tappable>
      {isAsking && <JumpDialog pageCount={pageCount} onJump={onJump} onClose={() => setIsAsking(false)} />}
    </>
  );
}

export function TitleBar({ name, onActions, reading }: TitleBarProps): ReactNode {
  const { t } = useTranslation('viewer');
  const routes = useRoutes();
  return (
    <Bar edge="top">
      <IconButton icon="x" label={t('close')} onPress={() => routes.goBack()} />
      {reading && <View style={styles.counterweight} />}
      <View style={[layout.centered, styles.middle]}>
        {name !== undefined && (
          <Label type="name" role="heading" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
            {name}
          </Label>
        )}
        {reading && <PageButton {...reading} />}
      </View>
      {reading && <IconButton icon="search" label={t('find.label')} onPress={reading.onFind} />}
      {onActions && <IconButton icon="more-vertical" label={t('actions')} onPress={onActions} />}
    </Bar>
  );
}

const styles = StyleSheet.create({
  // Centres the name against the two buttons opposite, and gives way to a long one.
  counterweight: { width: TOUCH_TARGET, flexShrink: 10_000 },
  middle: { flexGrow: 1, flexShrink: 1 },
  name: { maxWidth: '100%', paddingVertical: 6 },
  // Its target reaches up over the name.
  position: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginTop: -29,
    paddingTop: 25,
    paddingBottom: 6,
    paddingHorizontal: 8,
    maxWidth: '100%',
  },
});
