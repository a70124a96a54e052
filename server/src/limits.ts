export const MAX_BLOB_BYTES = 512 * 1024;
export const MAX_INDEX_BLOB_COUNT = 100_000;
/** Fits MAX_INDEX_BLOB_COUNT IDs of 128 characters and the longest root. */
export const MAX_INDEX_BODY_BYTES = 16 * 1024 * 1024;
export const MAX_JSON_BODY_BYTES = 32 * 1024;
export const MAX_ROOT_LENGTH = 65_536;
export const MAX_WRAPPED_KEY_LENGTH = 4096;
export const UNCOMMITTED_BLOB_RETENTION_DAYS = 30;

export interface UsageLimits {
  ownerBytes: number;
  ownerBlobCount: number;
  ownerVaultCount: number;
  ownerRequestsPerHour: number;
  addressVerificationsPerMinute: number;
}

export const DEFAULT_USAGE_LIMITS: UsageLimits = {
  ownerBytes: 12_000_000_000,
  ownerBlobCount: 2 * MAX_INDEX_BLOB_COUNT,
  // Higher than the app's five vaults, because a backup can outlive its vault.
  ownerVaultCount: 50,
  // Covers the largest backup and its restore at any connection speed.
  ownerRequestsPerHour: 250_000,
  addressVerificationsPerMinute: 300,
};
