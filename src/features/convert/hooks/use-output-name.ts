import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mendName, withoutExtension } from '@/domain/names';
import type { PickedFile } from '@/domain/routes';

/** Follows the input file's name, or else the date, until the user types one. */
export function useOutputName(kind: 'images' | 'text', file?: PickedFile): [string, (typed: string) => void] {
  const { t } = useTranslation('convert');
  const [dated] = useState<string>(() => t(`${kind}.defaultName`, { date: format(new Date(), 'yyyy-MM-dd HH.mm') }));
  const [typed, setTyped] = useState<string>();
  return [typed ?? (file ? mendName(withoutExtension(file.name)) : dated), setTyped];
}
