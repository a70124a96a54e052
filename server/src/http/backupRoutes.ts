import { Router, type Request, type Response } from 'express';

import type { BackupStore, VaultRef } from '../backup/backupStore';
import { deleteUncommittedBlob, putBlob } from '../backup/blobs';
import { commitIndex, putKey } from '../backup/conditionalWrites';
import { sumUsage } from '../backup/quota';
import { deleteOwner, deleteVault } from '../backup/vaults';
import { ApiError } from '../errors';
import {
  MAX_BLOB_BYTES,
  MAX_INDEX_BODY_BYTES,
  MAX_JSON_BODY_BYTES,
  type UsageLimits,
} from '../limits';
import { getOwnerHash } from './authentication';
import { parseBinaryBody, parseJsonBody, readExpectedVersion, validateInput } from './requestInput';
import {
  blobContentSchema,
  blobParamsSchema,
  indexSchema,
  keySchema,
  vaultParamsSchema,
} from './schemas';

export function createBackupRouter(store: BackupStore, limits: UsageLimits): Router {
  // Without strict routing, DELETE /backup/{vaultId} with an empty ID would delete every vault.
  const router = Router({ strict: true });

  router
    .route('/backup')
    .get(async (_request, response) => {
      const vaults = await store.listVaults(getOwnerHash(response));
      const { usedBytes } = sumUsage(vaults);
      response.json({ vaults, usedBytes, quotaBytes: limits.ownerBytes });
    })
    .delete(async (_request, response) => {
      await deleteOwner(store, getOwnerHash(response));
      response.status(204).end();
    });

  router
    .route('/backup/:vaultId')
    .get(async (request, response) => {
      response.json({ blobs: await store.listBlobs(readVaultRef(request, response)) });
    })
    .delete(async (request, response) => {
      await deleteVault(store, readVaultRef(request, response));
      response.status(204).end();
    });

  router
    .route('/backup/:vaultId/blobs/:blobId')
    .get(async (request, response) => {
      const blob = await store.getBlob(readVaultRef(request, response), readBlobId(request));
      if (!blob) throw new ApiError('blob_not_found', 'The vault has no blob with this ID.');
      response.type('application/octet-stream').send(blob.content);
    })
    .put(parseBinaryBody(MAX_BLOB_BYTES), async (request, response) => {
      const content = validateInput(blobContentSchema, request.body);
      await putBlob(store, limits, readVaultRef(request, response), readBlobId(request), content);
      response.status(204).end();
    })
    .delete(async (request, response) => {
      await deleteUncommittedBlob(store, readVaultRef(request, response), readBlobId(request));
      response.status(204).end();
    });

  router
    .route('/backup/:vaultId/key')
    .get(async (request, response) => {
      const key = await store.getKey(readVaultRef(request, response));
      if (!key) throw new ApiError('key_not_found', 'The vault has no wrapped key.');
      sendVersioned(response, key);
    })
    .put(parseJsonBody(MAX_JSON_BODY_BYTES), async (request, response) => {
      const vault = readVaultRef(request, response);
      const key = validateInput(keySchema, request.body);
      const version = await putKey(store, limits, vault, key, readExpectedVersion(request));
      sendVersioned(response, { version });
    });

  router
    .route('/backup/:vaultId/index')
    .get(async (request, response) => {
      const index = await store.getIndex(readVaultRef(request, response));
      if (!index) throw new ApiError('index_not_found', 'The vault has no committed index.');
      sendVersioned(response, index);
    })
    .put(parseJsonBody(MAX_INDEX_BODY_BYTES), async (request, response) => {
      const vault = readVaultRef(request, response);
      const index = validateInput(indexSchema, request.body);
      const version = await commitIndex(store, vault, index, readExpectedVersion(request));
      sendVersioned(response, { version });
    });

  return router;
}

function readVaultRef(request: Request, response: Response): VaultRef {
  const { vaultId } = validateInput(vaultParamsSchema, request.params);
  return { ownerHash: getOwnerHash(response), vaultId };
}

function readBlobId(request: Request): string {
  return validateInput(blobParamsSchema, request.params).blobId;
}

function sendVersioned(response: Response, body: { version: string }): void {
  response.set('ETag', `"${body.version}"`).json(body);
}
