import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/Icon';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { usePalette } from '@/components/palette';
import { Raised } from '@/components/Surfaces';
import { Tappable, type TappableProps } from '@/components/Tappable';
import type { IconName } from '@/constants/icons';
import { RADIUS, TAB_GUTTER, TILE_COLORS } from '@/constants/theme';
import { TOOLS } from '@/constants/tools';
import type { ToolId } from '@/domain/routes';
import { useCanUpgrade } from '@/services/access/hooks';
import { useRoutes } from '@/services/navigation';
import type { Importer } from '../hooks/use-import';

interface TileProps extends TappableProps {
  icon: IconName;
  color: keyof typeof TILE_COLORS;
  /** Its part of the width that the labels leave. */
  share?: number;
  isTall?: boolean;
}

function Tile({ icon, color, share, isTall, ...tappable }: TileProps): ReactNode {
  return (
    <Tappable {...tappable} style={isTall ? styles.tall : { flexGrow: share }}>
      <Raised style={[styles.tile, isTall ? layout.centered : layout.tightRow]}>
        <IconTile name={icon} size={isTall ? 56 : 32} fill={TILE_COLORS[color]} />
        <Label type="tile" centered={isTall} maxFontSizeMultiplier={1.3}>
          {tappable.label}
        </Label>
      </Raised>
    </Tappable>
  );
}

export function Bento({ importer }: { importer: Importer }): ReactNode {
  const { t } = useTranslation(['files', 'tools', 'common']);
  const routes = useRoutes();
  const canUpgrade = useCanUpgrade();
  const tileOf = (tool: ToolId): Omit<TileProps, 'color'> => ({
    icon: TOOLS[tool].icon,
    label: t(`tools:${tool}.name`),
    onPress: () => routes.navigate(tool),
  });
  return (
    <View style={[styles.frame, { borderColor: usePalette().frame }]}>
      <View style={styles.row}>
        <Tile {...tileOf('scan')} label={t('scan')} color="cyan" isTall />
        <View style={styles.stacked}>
          <Tile {...tileOf('protect')} color="violet" />
          <Tile {...tileOf('idCard')} color="brown" />
        </View>
      </View>
      <View style={styles.row}>
        <Tile
          icon="download"
          label={t('import')}
          color="green"
          share={canUpgrade ? 2 : 1}
          disabled={importer.job.state.phase === 'running'}
          onPress={importer.pick}
        />
        {canUpgrade ? (
          <Tile
            icon={{ material: 'crown' }}
            label={t('common:pro')}
            color="gold"
            share={1}
            onPress={() => routes.navigate('paywall')}
          />
        ) : (
          <Tile {...tileOf('sign')} color="red" share={1} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: TAB_GUTTER,
    marginTop: 6,
    padding: 10,
    gap: 9,
    borderRadius: RADIUS.header,
    borderWidth: 1.5,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 9 },
  tall: { flex: 4 },
  stacked: { flex: 6, gap: 9 },
  tile: { flexGrow: 1, minHeight: 56, padding: 10, gap: 8, borderRadius: 15 },
});
