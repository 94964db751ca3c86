import type { Jpeg } from '@/services/contracts/imaging';

export function uriOf({ base64 }: Jpeg): string {
  return `data:image/jpeg;base64,${base64}`;
}
