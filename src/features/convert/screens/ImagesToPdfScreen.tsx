import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { OpeningView } from '@/components/document/OpeningView';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { layout } from '@/components/layout';
import { NameField } from '@/components/NameField';
import { Setting } from '@/components/Setting';
import { SortableGrid } from '@/components/sortable/SortableGrid';
import { Card } from '@/components/Surfaces';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { TOOLS } from '@/constants/tools';
import type { DocumentRecord } from '@/domain/document';
import { POINTS_PER_MM } from '@/domain/geometry';
import { findNameProblem } from '@/domain/names';
import { formatSize } from '@/services/formats';
import { useJob } from '@/services/jobs/use-job';
import type { ScreenProps } from '@/services/navigation';
import { usePreferences } from '@/services/preferences';
import { AddImages } from '../components/AddImages';
import { ImageCell, imageCellHeight } from '../components/ImageCell';
import { PageSizeSetting } from '../components/PageSizeSetting';
import { convertImages, totalBytes } from '../convert-images';
import { useImageList, type ImageList } from '../hooks/use-image-list';
import { useOutputName } from '../hooks/use-output-name';

const PAGE_SIZES = ['a4', 'letter', 'fit'] as const;
const MARGINS = [
  { name: 'none', points: 0 },
  { name: 'small', points: 8 * POINTS_PER_MM },
  { name: 'large', points: 20 * POINTS_PER_MM },
] as const;

/** The images under their options, once there are any. */
function ImageGrid({ list, children }: { list: ImageList; children: ReactNode }): ReactNode {
  const { t } = useTranslation('convert');
  const { fontScale } = useWindowDimensions();
  if (list.isLoading) return <OpeningView opening={{ phase: 'loading' }} />;
  if (list.images.length === 0) {
    return (
      <EmptyState icon={TOOLS.imagesToPdf.icon} title={t('images.emptyTitle')} message={t('images.emptyMessage')}>
        <AddImages list={list} />
      </EmptyState>
    );
  }
  return (
    <SortableGrid
      items={list.images}
      keyOf={({ uri }) => uri}
      columns={2}
      cellHeight={imageCellHeight(fontScale)}
      renderItem={(_, index) => <ImageCell list={list} index={index} />}
      onMove={list.move}
      header={
        <View style={layout.stack}>
          {children}
          <AddImages list={list} />
        </View>
      }
      footer={
        list.images.length > 1 && (
          <Label type="caption" color="muted" centered>
            {t('images.reorderHint')}
          </Label>
        )
      }
    />
  );
}

export function ImagesToPdfScreen({ route }: ScreenProps<'imagesToPdf'>): ReactNode {
  const { t } = useTranslation(['convert', 'common']);
  const control = useJob<DocumentRecord[]>('imagesToPdf');
  const list = useImageList(route.params?.files);
  const [name, setName] = useOutputName('images');
  const [pageSize, setPageSize] = useState(usePreferences((preferences) => preferences.defaultPageSize));
  const [margin, setMargin] = useState<number>(MARGINS[0].points);
  const picked = list.images;
  const count = picked.length;

  return (
    <ToolScreen
      tool="imagesToPdf"
      caption={count > 0 ? `${t('imageCount', { count })} • ${formatSize(totalBytes(picked))}` : undefined}
      job={control}
      hasChanges={count > 0}
      fillsScreen
      action={{
        label: t('createPdf'),
        disabled: count === 0 || findNameProblem(name) !== null,
        onPress: () => void control.start((job) => convertImages(job, { picked, name, pageSize, margin })),
      }}
    >
      <ImageGrid list={list}>
        <Card>
          <NameField value={name} onChangeText={setName} />
          <PageSizeSetting sizes={PAGE_SIZES} value={pageSize} onChange={setPageSize} />
          <Setting
            label={t('images.margin')}
            choices={MARGINS.map((each) => ({ value: each.points, label: t(`images.margins.${each.name}`) }))}
            value={margin}
            onChange={setMargin}
          />
        </Card>
      </ImageGrid>
    </ToolScreen>
  );
}
