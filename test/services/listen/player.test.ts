import { afterEach, describe, expect, test, vi } from 'vitest';
import { Player } from '@/services/listen/player';
import { openScript } from '@/services/listen/script';
import { addDocument, nodeRuntime } from '../../support/node-runtime';
import { phoneSpeech, VOICE } from '../../support/phone-speech';
import { column, textPdf } from '../../support/text-pdf';

/** Each takes four seconds. */
const LINES = ['ash', 'bay', 'box', 'elm', 'fig', 'fir', 'gum', 'oak', 'tea', 'yew'].map(
  (tree) => `The ${tree} tree grows on the far side of the hill by our house.`,
);
const TWO_PAGES = [LINES.slice(0, 5), LINES.slice(5)];

const wait = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

async function listenTo(pages, { textRecognizer, voice = VOICE, ...quirks } = {}) {
  const speech = phoneSpeech(quirks);
  const runtime = await nodeRuntime({ speech, textRecognizer });
  const bytes = await textPdf(pages.map((lines) => column(lines, { size: 6 })));
  const { document } = await runtime.openDocuments.acquire(await addDocument(runtime, 'Trees', bytes));
  const script = openScript(runtime, document);
  const player = new Player(speech, script, { page: 1, sentence: 0 });
  player.setDelivery({ voice, rate: 1 });
  vi.useFakeTimers();
  return {
    player,
    speech,
    script,
    runtime,
    state: player.state.getState,
    heard: () => speech.heard.map(({ text }) => text),
  };
}

afterEach(() => vi.useRealTimers());

describe('playing', () => {
  test('reads every sentence once, passes a blank page, and starts again after the end', async () => {
    const { player, heard, state } = await listenTo([TWO_PAGES[0], [], TWO_PAGES[1]]);
    player.play();
    await wait(41);
    expect(heard()).toEqual(LINES);
    expect(state().status).toBe('finished');
    player.play();
    await wait(1);
    expect(heard().at(-1)).toBe(LINES[0]);
  });

  test('a long document is extracted as it goes', async () => {
    const { player, heard, runtime } = await listenTo(Array(350).fill(LINES));
    const run = vi.spyOn(runtime.engine, 'run');
    player.play();
    await wait(1);
    expect(heard()).toEqual([LINES[0]]);
    expect(run.mock.calls.map(([, { page }]) => page)).toEqual([1, 2]);
  });

  test('pause stops the voice, and play repeats the sentence despite the late report of that stop', async () => {
    const { player, speech, heard } = await listenTo(TWO_PAGES);
    player.play();
    await wait(6);
    player.pause();
    expect(await speech.isSpeaking()).toBe(false);
    player.play();
    player.play();
    await wait(5);
    expect(heard()).toEqual([LINES[0], LINES[1], LINES[1], LINES[2]]);
  });

  test('skips 15 seconds each way across pages, and stops at the ends', async () => {
    const { player, heard } = await listenTo(TWO_PAGES);
    player.play({ page: 1, sentence: 2 });
    for (const seconds of [15, -15, -15, 15, 15, 15]) {
      await wait(2);
      player.skip(seconds);
    }
    await wait(1);
    expect(heard()).toEqual([2, 6, 2, 0, 4, 8, 9].map((index) => LINES[index]));
  });

  test('moving while paused says nothing', async () => {
    const { player, heard, state } = await listenTo(TWO_PAGES);
    player.seek(1.5);
    await wait(10);
    expect(state()).toMatchObject({ page: 2, sentence: 2, status: 'paused' });
    expect(heard()).toEqual([]);
  });

  test('a dragged speed restarts the sentence once', async () => {
    const { player, speech } = await listenTo(TWO_PAGES);
    player.play();
    for (const rate of [1.2, 1.4, 1.5]) {
      await wait(0.1);
      player.setDelivery({ voice: VOICE, rate });
    }
    await wait(1);
    expect(speech.heard).toEqual([1, 1.5].map((rate) => ({ text: LINES[0], rate })));
  });

  test.each([
    [1, 15, { page: 2, sentence: 5 }],
    ['endOfPage', 10, { page: 2, sentence: 0 }],
  ])('the sleep timer %s pauses between two sentences', async (timer, count, place) => {
    const { player, heard, state } = await listenTo([LINES, LINES]);
    player.setSleepTimer(timer);
    await wait(600);
    player.play();
    await wait(600);
    expect(heard()).toHaveLength(count);
    expect(state()).toMatchObject({ ...place, status: 'paused', sleepTimer: 'off' });
  });
});

describe('a phone that', () => {
  test.each(['endsSilently', 'hangs'])('%s on one utterance still reads the rest', async (quirk) => {
    const { player, heard, state } = await listenTo(TWO_PAGES, { quirkOf: (text) => text === LINES[1] && quirk });
    player.play();
    await wait(70);
    expect(heard()).toEqual(LINES);
    expect(state().status).toBe('finished');
  });

  test('speaks slowly is not cut off', async () => {
    const { player, heard } = await listenTo(TWO_PAGES, { charactersPerSecond: 4 });
    player.play();
    await wait(14.5);
    expect(heard()).toEqual([LINES[0]]);
  });

  test('has a length limit reads all of a page without full stops', async () => {
    const lines = Array(80).fill('and the list of all the things in the house goes on and on');
    const { player, heard } = await listenTo([lines]);
    player.play();
    await wait(400);
    expect(heard().join(' ')).toBe(lines.join(' '));
  });

  test.each([{ voice: { ...VOICE, id: 'removed' } }, { quirkOf: () => 'fails' }])(
    'cannot speak loses no sentence',
    async (quirks) => {
      const { player, state } = await listenTo(TWO_PAGES, quirks);
      player.play();
      await wait(60);
      expect(state()).toMatchObject({ status: 'speechFailed', page: 1, sentence: 0 });
    },
  );

  test('stops the voice by itself leaves the player paused', async () => {
    const { player, speech, state } = await listenTo(TWO_PAGES);
    player.play();
    await wait(5.5);
    speech.stop();
    await wait(10);
    expect(state()).toMatchObject({ status: 'paused', sentence: 1 });
  });
});

describe('a page without a text layer', () => {
  test('goes to the recognizer as a picture, and its text is spoken', async () => {
    const recognize = vi.fn(async () => 'This was scan-\nned. So was this.');
    const { player, script, heard } = await listenTo([[], [LINES[0]]], { textRecognizer: { recognize } });
    await script.page(1);
    player.play();
    await wait(20);
    expect(heard()).toEqual(['This was scanned.', 'So was this.', LINES[0]]);
    expect(recognize.mock.calls).toEqual([[expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//)]]);
  });

  test('shows the recognizer’s failure, and can be tried again', async () => {
    const recognize = vi.fn().mockRejectedValueOnce(new Error('Busy')).mockResolvedValue('');
    const { player, state } = await listenTo([[]], { textRecognizer: { recognize } });
    vi.useRealTimers();
    player.play();
    await expect.poll(() => state().failure, { timeout: 30_000 }).toMatchObject({ code: 'unexpected' });
    player.goTo(player.resumePlace);
    await expect.poll(state, { timeout: 30_000 }).toMatchObject({ failure: null, content: { hasText: false } });
  });
});
