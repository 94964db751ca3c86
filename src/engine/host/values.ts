import { toFailure } from '@/domain/errors';
import { MEGABYTE } from '@/domain/limits';
import type { BytesHandle } from './protocol';

/** Large enough that one copy fewer matters on a phone. */
export function isLarge({ size }: BytesHandle): boolean {
  return size > 16 * MEGABYTE;
}

export function isBytes(value: unknown): value is Uint8Array<ArrayBuffer> {
  return value instanceof Uint8Array;
}

export function isHandle(value: unknown): value is BytesHandle {
  return (
    typeof value === 'object' && value !== null && 'bytesId' in value && typeof (value as BytesHandle).size === 'number'
  );
}

/** A copy of `value` with every match replaced, at any depth. */
export function replaceDeep<T>(
  value: unknown,
  matches: (value: unknown) => value is T,
  replace: (match: T) => unknown,
): unknown {
  if (matches(value)) return replace(value);
  if (Array.isArray(value)) return value.map((item) => replaceDeep(item, matches, replace));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, replaceDeep(item, matches, replace)]));
}

export function findDeep<T>(value: unknown, matches: (value: unknown) => value is T): T[] {
  const found: T[] = [];
  replaceDeep(value, matches, (match) => found.push(match));
  return found;
}

/** The buffers in a message, so that they move instead of being copied. */
export function buffersIn(message: unknown): ArrayBuffer[] {
  return [...new Set(findDeep(message, isBytes).map((bytes) => bytes.buffer))];
}

/** An Error loses its code on the way to another thread, so replies carry it as plain data. */
export function withPlainError<Message extends { e?: unknown }>(message: Message): Message {
  return message.e ? { ...message, e: toFailure(message.e) } : message;
}
