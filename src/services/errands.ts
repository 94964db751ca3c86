let underWay = 0;

/** For a call that waits while the user is on a screen of the system, such as a picker. The app lock lets them back. */
export async function onErrand<T>(errand: () => Promise<T>): Promise<T> {
  underWay++;
  try {
    return await errand();
  } finally {
    underWay--;
  }
}

export function isOnErrand(): boolean {
  return underWay > 0;
}
