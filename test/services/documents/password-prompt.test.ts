import { expect, test } from 'vitest';
import { AppError } from '@/domain/errors';
import { usePasswordPrompt, withPassword } from '@/services/documents/password-prompt';

const shown = () => usePasswordPrompt.getState().prompt;

test('two files that need a password at once are asked for in turn', async () => {
  const open = async (password) => password ?? Promise.reject(new AppError('passwordRequired'));
  const outcomes = [withPassword('Lease', open), withPassword('Offer', open)];

  await expect.poll(shown).toMatchObject({ fileName: 'Lease' });
  await shown().unlock('secret12');
  await expect.poll(shown).toMatchObject({ fileName: 'Offer' });
  shown().skip();

  expect(await Promise.all(outcomes)).toEqual(['secret12', null]);
  await expect.poll(shown).toBeNull();
});
