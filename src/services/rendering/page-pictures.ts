import { MEGABYTE } from '@/domain/limits';
import type { PictureRequest } from '@/engine/render/screen';
import type { Engine } from '../engine/client';
import { createPictureCache } from './picture-cache';

/** In the order that pictures are drawn. */
const URGENCIES = ['visible', 'detail', 'near', 'thumbnail'] as const;
/** One is drawn while the other crosses the channel. More would hold up a page that comes into view. */
const MAX_IN_FLIGHT = 2;
const CACHE_CHARACTERS = 24 * MEGABYTE;

export type Urgency = (typeof URGENCIES)[number];

/** A data URI, or null for a page that cannot be drawn. */
export type Picture = string | null;

/** The queue that every page on screen is drawn through. Its pictures never reach the disk. */
export interface PagePictures {
  cached(request: PictureRequest): string | undefined;
  /** Returns a function that withdraws the wish. A picture that nobody wants is not drawn. */
  want(request: PictureRequest, urgency: Urgency, receive: (picture: Picture) => void): () => void;
  /** Drops all that is held or awaited for a document that has closed. */
  forget(sessionId: number): void;
}

interface Wish {
  key: string;
  request: PictureRequest;
  rank: number;
  receive(picture: Picture): void;
}

export function pictureKey({ sessionId, page, widthPx, region }: PictureRequest): string {
  return [sessionId, page, widthPx, region?.x, region?.y, region?.width, region?.height].join(':');
}

export function createPagePictures(engine: Pick<Engine, 'run'>): PagePictures {
  const cache = createPictureCache(CACHE_CHARACTERS);
  const wishes = new Set<Wish>();
  const inFlight = new Set<string>();

  async function draw({ key, request }: Wish): Promise<void> {
    inFlight.add(key);
    const picture = await engine.run('drawPageForScreen', { ...request, allowsPng: true }).catch(() => null);
    const isStillOpen = inFlight.delete(key);
    if (isStillOpen && picture) cache.set(key, picture);
    const granted = [...wishes].filter((wish) => wish.key === key);
    granted.forEach((wish) => wishes.delete(wish));
    drawNext();
    granted.forEach((wish) => wish.receive(picture));
  }

  function drawNext(): void {
    while (inFlight.size < MAX_IN_FLIGHT) {
      const waiting = [...wishes].filter(({ key }) => !inFlight.has(key));
      if (waiting.length === 0) return;
      void draw(waiting.reduce((first, wish) => (wish.rank < first.rank ? wish : first)));
    }
  }

  return {
    cached: (request) => cache.get(pictureKey(request)),
    want(request, urgency, receive) {
      const wish = { key: pictureKey(request), request, rank: URGENCIES.indexOf(urgency), receive };
      const uri = cache.get(wish.key);
      if (uri) receive(uri);
      else wishes.add(wish);
      // A screen makes its wishes in one go, and not in order of urgency.
      queueMicrotask(drawNext);
      return () => void wishes.delete(wish);
    },
    forget(sessionId) {
      const isOfSession = (key: string): boolean => key.startsWith(`${sessionId}:`);
      cache.dropWhere(isOfSession);
      for (const key of inFlight) if (isOfSession(key)) inFlight.delete(key);
      for (const wish of wishes) if (isOfSession(wish.key)) wishes.delete(wish);
    },
  };
}
