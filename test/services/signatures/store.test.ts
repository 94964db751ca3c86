import { expect, test } from 'vitest';
import { INKS } from '@/domain/signature';
import { addDrawnSignature, listSignatures, removeSignature } from '@/services/signatures/store';
import { cornerPng } from '../../support/ink';
import { nodeRuntime } from '../../support/node-runtime';

const PNG = Buffer.from(cornerPng());
const DRAWING = { pngBase64: PNG.toString('base64'), strokeColor: INKS.blue };

const restart = ({ files, databaseFile }) => nodeRuntime({ files, databaseFile });
const failing = (runtime, call) => ({
  ...runtime,
  files: { ...runtime.files, [call]: () => Promise.reject(new Error('The disk failed')) },
});

test('signatures are listed newest first after a restart', async () => {
  const runtime = await nodeRuntime();
  const [first, second] = [await addDrawnSignature(runtime, DRAWING), await addDrawnSignature(runtime, DRAWING)];
  expect(await listSignatures(await restart(runtime))).toEqual([second, first]);
  expect(runtime.files.contents.get(`data/signatures/${first.id}.png`)).toEqual(PNG);
});

test('a PNG that has lost its record is listed again', async () => {
  const runtime = await nodeRuntime();
  const { id, pngPath } = await addDrawnSignature(runtime, DRAWING);
  expect(await listSignatures(await nodeRuntime({ files: runtime.files }))).toMatchObject([{ id, pngPath }]);
});

test('a deleted signature whose file lingers does not come back, and the next launch removes the file', async () => {
  const runtime = await nodeRuntime();
  await removeSignature(failing(runtime, 'remove'), await addDrawnSignature(runtime, DRAWING));
  expect(await listSignatures(runtime)).toEqual([]);
  expect(await listSignatures(await restart(runtime))).toEqual([]);
  expect([...runtime.files.contents.keys()]).toEqual([]);
});

test.each(['appendBase64', 'move'])('a failure at %s is reported, and leaves nothing', async (call) => {
  const runtime = await nodeRuntime();
  await expect(addDrawnSignature(failing(runtime, call), DRAWING)).rejects.toMatchObject({ code: 'storageFailed' });
  expect(await listSignatures(runtime)).toEqual([]);
  expect([...runtime.files.contents.keys()]).toEqual([]);
});

test('low storage blocks a new signature', async () => {
  const runtime = await nodeRuntime();
  runtime.files.freeBytes = async () => 1000;
  await expect(addDrawnSignature(runtime, DRAWING)).rejects.toMatchObject({ code: 'lowStorage' });
});
