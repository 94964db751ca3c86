import { useEffect, useEffectEvent, useState } from 'react';
import type { PictureRequest } from '@/engine/render/screen';
import { useRuntime } from '../runtime-context';
import { pictureKey, type Picture, type Urgency } from './page-pictures';

/**
 * Undefined until the page is drawn. While it is drawn again at another size, the earlier picture stays.
 * With no urgency, nothing more is asked of the engine.
 */
export function usePagePicture(request: PictureRequest, urgency: Urgency | null): Picture | undefined {
  const { pagePictures } = useRuntime();
  const [received, setReceived] = useState<PictureRequest & { picture: Picture }>();
  const key = pictureKey(request);
  const want = useEffectEvent((how: Urgency) =>
    pagePictures.want(request, how, (picture) => setReceived({ ...request, picture })),
  );
  const isReceived = received !== undefined && pictureKey(received) === key;
  useEffect(() => (urgency && !isReceived ? want(urgency) : undefined), [key, urgency, isReceived]);

  if (isReceived) return received.picture;
  // A recycled list cell still holds the picture of its last page.
  const isSamePage = received?.sessionId === request.sessionId && received.page === request.page;
  return pagePictures.cached(request) ?? (isSamePage ? received.picture : undefined);
}
