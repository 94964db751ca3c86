/** Android's share sheet answers before it has taken the user away. */
const DEPARTURE_MS = 2000;

let underWay = 0;
let lastBegunAt = -Infinity;

/** For a call that takes the user to a screen of the system, such as a picker. The app lock lets them back in. */
export async function onErrand<T>(errand: () => Promise<T>): Promise<T> {
  underWay++;
  lastBegunAt = Date.now();
  try {
    return await errand();
  } finally {
    underWay--;
  }
}

export function isOnErrand(): boolean {
  return underWay > 0 || Math.abs(Date.now() - lastBegunAt) < DEPARTURE_MS;
}
