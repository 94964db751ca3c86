/** For the rejection of work whose failure changes nothing for the user, such as a clean-up that is tried again. */
export function ignore(): undefined {
  return undefined;
}
