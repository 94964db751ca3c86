import type { ReactNode } from 'react';
import type { DocumentRecord } from '@/domain/document';
import { IconTile } from '../Icon';
import { usePalette } from '../palette';

export function DocumentThumbnail({ size }: { document: DocumentRecord; size: number }): ReactNode {
  return <IconTile name="file-text" size={size} color="danger" fill={usePalette().dangerWash} />;
}
