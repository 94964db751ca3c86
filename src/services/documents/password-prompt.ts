import pLimit from 'p-limit';
import { create } from 'zustand';
import { hasCode } from '@/domain/errors';
import { ignore } from '@/domain/ignore';

export interface PasswordPrompt {
  serial: number;
  fileName: string;
  /** Resolves to false for a wrong password. */
  unlock(password: string): Promise<boolean>;
  skip(): void;
}

export const usePasswordPrompt = create<{ prompt: PasswordPrompt | null }>(() => ({ prompt: null }));

const inTurn = pLimit(1);
let lastSerial = 0;

/** Shows the prompt until `outcome` settles. */
async function show(prompt: Omit<PasswordPrompt, 'serial'>, outcome: Promise<unknown>): Promise<void> {
  usePasswordPrompt.setState({ prompt: { ...prompt, serial: ++lastSerial } });
  await outcome.catch(ignore);
  usePasswordPrompt.setState({ prompt: null });
}

/** Runs `open`, and asks for the file's password until it succeeds. Null if the user gives up. */
export function withPassword<T>(fileName: string, open: (password?: string) => Promise<T>): Promise<T | null> {
  const outcome = new Promise<T | null>((resolve, reject) => {
    async function unlock(password?: string): Promise<boolean> {
      try {
        resolve(await open(password));
      } catch (error) {
        if (hasCode(error, 'passwordRequired', 'wrongPassword')) return false;
        reject(error);
      }
      return true;
    }
    void unlock().then((isSettled) => {
      if (!isSettled) void inTurn(show, { fileName, unlock, skip: () => resolve(null) }, outcome);
    });
  });
  return outcome;
}
