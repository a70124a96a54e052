import { ApiError } from '../errors';
import type { UsageLimits } from '../limits';
import type { VaultSummary } from './backupStore';

export function sumUsage(vaults: VaultSummary[]): { usedBytes: number; blobCount: number } {
  return {
    usedBytes: vaults.reduce((total, vault) => total + vault.sizeBytes, 0),
    blobCount: vaults.reduce((total, vault) => total + vault.blobCount, 0),
  };
}

export function assertBlobFitsQuota(
  vaults: VaultSummary[],
  limits: UsageLimits,
  blobBytes: number,
): void {
  const { usedBytes, blobCount } = sumUsage(vaults);
  if (usedBytes + blobBytes > limits.ownerBytes) {
    throw new ApiError(
      'quota_exceeded',
      `An owner can store at most ${limits.ownerBytes} bytes; ${usedBytes} are in use.`,
    );
  }
  if (blobCount >= limits.ownerBlobCount) {
    throw new ApiError(
      'quota_exceeded',
      `An owner can store at most ${limits.ownerBlobCount} blobs.`,
    );
  }
}
