import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow } from '@/components/Button';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { showFailure } from '@/components/overlay/Toast';
import type { PickedFile } from '@/domain/routes';
import { describeFailure } from '@/services/formats';
import { PICKABLE_TYPES, askForFiles, pickPhotos } from '@/services/pickers';
import type { ImageList } from '../hooks/use-image-list';

/** The two pickers, and the files that the latest pick left out. */
export function AddImages({ list }: { list: ImageList }): ReactNode {
  const { t } = useTranslation('convert');
  const isEmpty = list.images.length === 0;
  const Pickers = isEmpty ? Fragment : ButtonRow;
  const addFrom = (picking: Promise<PickedFile[]>): Promise<void> => picking.then(list.add).catch(showFailure);
  return (
    <View style={layout.stack}>
      <Pickers>
        <Button
          look={isEmpty ? 'solid' : 'raised'}
          icon="image"
          label={t('images.addPhotos')}
          onPress={() => addFrom(pickPhotos({ multiple: true }))}
        />
        <Button
          look="raised"
          icon="folder"
          label={t('images.addFiles')}
          onPress={() => addFrom(askForFiles(PICKABLE_TYPES.image, { multiple: true }))}
        />
      </Pickers>
      {list.refusals.length > 0 && <Notice tone="danger" text={list.refusals.map(describeFailure).join('\n')} />}
    </View>
  );
}
