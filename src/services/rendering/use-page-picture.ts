import { useEffect, useEffectEvent, useState } from 'react';
import type { PictureRequest } from '@/engine/render/screen';
import { useRuntime } from '../runtime-context';
import { pictureKey, type Picture, type Urgency } from './page-pictures';

/** Undefined until it is drawn. With no urgency, nothing more is asked of the engine. */
export function usePagePicture(request: PictureRequest, urgency: Urgency | null): Picture | undefined {
  const { pagePictures } = useRuntime();
  const [received, setReceived] = useState<{ key: string; picture: Picture }>();
  const key = pictureKey(request);
  const isReceived = received?.key === key;
  const want = useEffectEvent((how: Urgency) =>
    pagePictures.want(request, how, (picture) => setReceived({ key, picture })),
  );
  useEffect(() => (urgency && !isReceived ? want(urgency) : undefined), [key, urgency, isReceived]);
  return isReceived ? received.picture : pagePictures.cached(request);
}
