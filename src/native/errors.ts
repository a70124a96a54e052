/** Returns true when `error` comes from an Expo module and has one of `codes`. */
export function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  const code = (error as { code?: string } | null)?.code;
  return code !== undefined && codes.includes(code);
}

export function ignoreError(): undefined {
  return undefined;
}
