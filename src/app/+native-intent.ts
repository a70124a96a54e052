/** The app has no deep links: a launch starts at the first screen, and a later link is ignored. */
export function redirectSystemPath({ initial }: { path: string; initial: boolean }): string | null {
  return initial ? '/' : null;
}
