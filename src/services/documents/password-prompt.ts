import { create } from 'zustand';
import { hasCode } from '@/domain/errors';

export interface PasswordPrompt {
  serial: number;
  fileName: string;
  /** Resolves to false for a wrong password. */
  unlock(password: string): Promise<boolean>;
  skip(): void;
}

export const usePasswordPrompt = create<{ prompt: PasswordPrompt | null }>(() => ({ prompt: null }));

let lastSerial = 0;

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
      if (isSettled) return;
      const close = (): void => usePasswordPrompt.setState({ prompt: null });
      usePasswordPrompt.setState({ prompt: { serial: ++lastSerial, fileName, unlock, skip: () => resolve(null) } });
      outcome.then(close, close);
    });
  });
  return outcome;
}
