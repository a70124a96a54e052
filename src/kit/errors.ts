export type KitFailure =
  | { code: 'invalid_card'; digitCount: number; invalidCharacter: string | null }
  | { code: 'insufficient_storage'; missingBytes: number | null }
  | { code: 'read_failed' | 'unsupported_version' | 'not_a_kit' }
  | { code: 'corrupt_file'; isKeyVerified: boolean }
  | { code: 'kit_id_mismatch' | 'wrong_key'; fileKitId: string; fileBuiltAt: string };

export class KitError extends Error {
  constructor(
    readonly failure: KitFailure,
    detail: string,
    options?: ErrorOptions,
  ) {
    super(`${failure.code}: ${detail}`, options);
  }
}

/** Returns the error for a defect that is found after the key check has passed. */
export function createContentError(detail: string, options?: ErrorOptions): KitError {
  return new KitError({ code: 'corrupt_file', isKeyVerified: true }, detail, options);
}
