import { MEGABYTE } from '@/domain/limits';
import type { PictureRequest } from '@/engine/render/screen';
import { createLanes, type DrawingEngine, type Lane, type Lanes } from './lanes';
import { createPictureCache } from './picture-cache';

/** In the order that pictures are drawn. */
const URGENCIES = ['visible', 'detail', 'near', 'thumbnail'] as const;
/** One is drawn while the other crosses the channel. More would hold up a page that comes into view. */
const MAX_LANE_LOAD = 2;
/** A few times what it takes to start a worker and open a document in it. */
const WAIT_WORTH_MORE_LANES_MS = 300;
const CACHE_CHARACTERS = 24 * MEGABYTE;

export type Urgency = (typeof URGENCIES)[number];

/** A data URI, or null for a page that cannot be drawn. */
export type Picture = string | null;

/** The queue that every page on screen is drawn through. Its pictures never reach the disk. */
export interface PagePictures {
  cached(request: PictureRequest): string | undefined;
  /** Returns a function that withdraws the wish. A picture that nobody wants is not drawn. */
  want(request: PictureRequest, urgency: Urgency, receive: (picture: Picture) => void): () => void;
  /** Lets further workers open the document when many of its pages wait. */
  admit: Lanes['admit'];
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

function moreUrgent(earlier: Wish, later: Wish): Wish {
  return later.rank < earlier.rank ? later : earlier;
}

export function createPagePictures(engine: DrawingEngine): PagePictures {
  const cache = createPictureCache(CACHE_CHARACTERS);
  const wishes = new Set<Wish>();
  const inFlight = new Set<string>();
  const lanes = createLanes(engine, drawNext);

  function widenIfSlow({ sessionId, widthPx }: PictureRequest, msEach: number): void {
    const alike = [...wishes].filter(({ request }) => request.widthPx === widthPx && !request.region);
    if ((alike.length - 2 * MAX_LANE_LOAD) * msEach > WAIT_WORTH_MORE_LANES_MS) lanes.widenFor(sessionId);
  }

  async function draw(lane: Lane, { key, request }: Wish): Promise<void> {
    const [start, place] = [performance.now(), ++lane.load];
    inFlight.add(key);
    const picture = await lane.draw(request);
    lane.load--;
    const isStillOpen = inFlight.delete(key);
    if (!isStillOpen || picture === undefined) return drawNext();
    if (picture) cache.set(key, picture);
    const granted = [...wishes].filter((wish) => wish.key === key);
    granted.forEach((wish) => wishes.delete(wish));
    drawNext();
    widenIfSlow(request, (performance.now() - start) / place);
    granted.forEach((wish) => wish.receive(picture));
  }

  function drawNext(): void {
    for (const lane of lanes.all()) {
      while (lane.load < MAX_LANE_LOAD) {
        const waiting = [...wishes].filter(({ key, request }) => !inFlight.has(key) && lane.takes(request));
        if (waiting.length === 0) break;
        void draw(lane, waiting.reduce(moreUrgent));
      }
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
    admit: lanes.admit,
    forget(sessionId) {
      lanes.forget(sessionId);
      const isOfSession = (key: string): boolean => key.startsWith(`${sessionId}:`);
      cache.dropWhere(isOfSession);
      for (const key of inFlight) if (isOfSession(key)) inFlight.delete(key);
      for (const wish of wishes) if (isOfSession(wish.key)) wishes.delete(wish);
    },
  };
}
