import { useCallback, useEffect, useState } from 'react';
import { toFailure, type Failure } from '@/domain/errors';
import { withMove } from '@/domain/move';
import type { PickedFile } from '@/domain/routes';
import { useRuntime } from '@/services/runtime-context';
import { admitImage, type PickedImage } from '../convert-images';
import { usePickerCopies } from './use-picker-copies';

export interface ImageList {
  images: PickedImage[];
  /** Why files of the latest pick were left out. */
  refusals: Failure[];
  /** The files that Import handed over are still being checked. */
  isLoading: boolean;
  add(picked: PickedFile[]): Promise<void>;
  move(from: number, to: number): void;
  remove(image: PickedImage): void;
}

export function useImageList(handedOver: PickedFile[] | undefined): ImageList {
  const runtime = useRuntime();
  const copies = usePickerCopies();
  const [images, setImages] = useState<PickedImage[]>([]);
  const [refusals, setRefusals] = useState<Failure[]>();

  const add = useCallback(
    (picked: PickedFile[]) => {
      picked.forEach(copies.adopt);
      return Promise.allSettled(picked.map((file) => admitImage(runtime, file))).then((verdicts) => {
        picked.filter((_, index) => verdicts[index].status === 'rejected').forEach(copies.discard);
        const admitted = verdicts.flatMap((verdict) => (verdict.status === 'fulfilled' ? [verdict.value] : []));
        setImages((earlier) => [...earlier, ...admitted]);
        setRefusals(verdicts.flatMap((verdict) => (verdict.status === 'rejected' ? [toFailure(verdict.reason)] : [])));
      });
    },
    [copies, runtime],
  );

  useEffect(() => {
    if (handedOver) void add(handedOver);
  }, [add, handedOver]);

  return {
    images,
    refusals: refusals ?? [],
    isLoading: handedOver !== undefined && refusals === undefined,
    add,
    move: (from, to) => setImages((current) => withMove(current, from, to)),
    remove(image) {
      setImages((current) => current.filter((each) => each !== image));
      copies.discard(image);
    },
  };
}
