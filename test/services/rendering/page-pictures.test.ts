import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createPagePictures } from '@/services/rendering/page-pictures';
import { createPictureCache } from '@/services/rendering/picture-cache';

const DRAW_MS = 100;
const UNDRAWABLE_PAGE = 99;
const requestFor = (page, sessionId = 1) => ({ sessionId, page, widthPx: 100 });

function setUp({ extrasFail = false } = {}) {
  const [drawn, workers, received] = [[], [], {}];
  const runAs =
    (worker) =>
    async (name, { page }) => {
      await new Promise((resolve) => setTimeout(resolve, DRAW_MS));
      if (name === 'openSession') return { sessionId: 7 };
      if (page === UNDRAWABLE_PAGE || (worker && extrasFail)) throw new Error('Not drawn');
      (worker?.drawn ?? drawn).push(page);
      return `picture ${page}`;
    };
  function startWorker() {
    const worker = { drawn: [], hasEnded: false };
    workers.push(worker);
    return { run: runAs(worker), end: () => (worker.hasEnded = true) };
  }
  const pictures = createPagePictures({ run: runAs(null), startWorker });
  const want = (page, urgency = 'visible', sessionId = 1) =>
    pictures.want(requestFor(page, sessionId), urgency, (picture) => (received[page] = picture));
  return { pictures, want, drawn, workers, received };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('pages in view are drawn first, then their details, their neighbours and thumbnails', async () => {
  const { want, drawn } = setUp();
  ['thumbnail', 'near', 'thumbnail', 'detail', 'visible'].forEach((urgency, index) => want(index + 1, urgency));
  await vi.runAllTimersAsync();
  expect(drawn).toEqual([5, 4, 2, 1, 3]);
});

test('a page that was scrolled past is never drawn', async () => {
  const { want, drawn, received } = setUp();
  const withdrawals = [1, 2, 3, 4].map((page) => want(page));
  await vi.advanceTimersByTimeAsync(1);
  withdrawals.slice(0, 3).forEach((withdraw) => withdraw());
  await vi.runAllTimersAsync();
  expect(drawn).toEqual([1, 2, 4]);
  expect(received).toEqual({ 4: 'picture 4' });
});

test('a picture is drawn once, and a failure holds up no other', async () => {
  const { want, drawn, received } = setUp();
  [UNDRAWABLE_PAGE, 1, 1].forEach((page) => want(page));
  await vi.runAllTimersAsync();
  want(1);
  await vi.runAllTimersAsync();
  expect(drawn).toEqual([1]);
  expect(received).toEqual({ 1: 'picture 1', [UNDRAWABLE_PAGE]: null });
});

test('nothing of a closed document is kept, not even a picture that arrives later', async () => {
  const { pictures, want } = setUp();
  want(1);
  want(1, 'visible', 12);
  await vi.runAllTimersAsync();
  [2, 3, 4].forEach((page) => want(page));
  await vi.advanceTimersByTimeAsync(1);
  pictures.forget(1);
  await vi.runAllTimersAsync();
  expect([1, 2, 3, 4].filter((page) => pictures.cached(requestFor(page)))).toEqual([]);
  expect(pictures.cached(requestFor(1, 12))).toBe('picture 1');
});

test.each([
  ['never finishes', () => new Promise(() => {}), 1],
  ['finishes', () => new Promise((resolve) => setTimeout(resolve, 3000, 'picture')), 0],
])('a closed document whose page %s restarts the engine only if it must', async (_, run, restarts) => {
  const restart = vi.fn();
  const pictures = createPagePictures({ run, restart });
  pictures.want(requestFor(1), 'visible', () => {});
  await vi.advanceTimersByTimeAsync(1);
  pictures.forget(1);
  await vi.runAllTimersAsync();
  expect(restart).toHaveBeenCalledTimes(restarts);
});

test('a full cache drops what was used longest ago', () => {
  const cache = createPictureCache(10);
  cache.set('a', '1234');
  cache.set('b', '1234');
  cache.get('a');
  cache.set('c', '1234');
  expect(['a', 'b', 'c'].filter(cache.get)).toEqual(['a', 'c']);
});

describe('extra workers', () => {
  async function drawMany({ pages = 30, size = 1e6, ...options } = {}) {
    const scene = setUp(options);
    scene.pictures.admit(1, { bytes: { bytesId: 'file', size } });
    for (let page = 1; page <= pages; page++) scene.want(page, 'thumbnail');
    await vi.runAllTimersAsync();
    expect(Object.values(scene.received).filter(Boolean)).toHaveLength(pages);
    return scene.workers;
  }

  test('share a long wait, and end afterwards', async () => {
    expect((await drawMany()).map(({ drawn, hasEnded }) => drawn.length > 0 && hasEnded)).toEqual([true, true]);
  });

  test('hand their pages back if they fail, and are not tried again', async () => {
    expect((await drawMany({ extrasFail: true })).map(({ hasEnded }) => hasEnded)).toEqual([true, true]);
  });

  test('are not started for a few pages or a large file', async () => {
    expect(await drawMany({ pages: 5 })).toEqual([]);
    expect(await drawMany({ size: 50e6 })).toEqual([]);
  });
});
