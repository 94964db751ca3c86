import { useEffect, useState } from 'react';
import type { PictureRequest } from '@/engine/render/screen';
import { useRuntime } from '../runtime-context';
import { pictureKey, type Picture, type Urgency } from './page-pictures';

/** Undefined until it is drawn. With no urgency, nothing more is asked of the engine. */
export function usePagePicture(request: PictureRequest, urgency: Urgency | null): Picture | undefined {
  const { pagePictures } = useRuntime();
  const [{ asked, picture }, setState] = useState<{ asked: PictureRequest; picture?: Picture }>({ asked: request });
  const isAsked = pictureKey(asked) === pictureKey(request);
  if (!isAsked) setState({ asked: request });

  useEffect(() => {
    if (!urgency || picture !== undefined) return;
    return pagePictures.want(asked, urgency, (drawn) => setState({ asked, picture: drawn }));
  }, [pagePictures, asked, picture, urgency]);

  return isAsked && picture !== undefined ? picture : pagePictures.cached(request);
}
