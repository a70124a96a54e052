import {
  AxiosError,
  isAxiosError,
  isCancel,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import { z } from 'zod';

import { BackupError, type BackupErrorCode } from '../domain/backup';
import type { BackupApi, BackupClient } from '../platform/backup';
import { CancelledError } from '../utils/scheduling';

/** The server removes a backup's rows before it responds. */
const DELETION_TIMEOUT_MS = 120_000;

const ERROR_CODES_BY_STATUS: Record<number, BackupErrorCode> = {
  401: 'refused',
  403: 'refused',
  404: 'backup_changed',
  409: 'backup_changed',
  412: 'version_conflict',
  507: 'quota_exceeded',
};

const vaultListSchema = z.object({
  vaults: z.array(
    z.object({
      id: z.string().regex(/^[\w-]+$/),
      keyVersion: z.string().nullable(),
      indexVersion: z.string().nullable(),
    }),
  ),
});
const blobListSchema = z.object({
  blobs: z.array(z.object({ id: z.string(), isCommitted: z.boolean() })),
});
const keySchema = z.object({ wrappedKey: z.string() });
const versionSchema = z.object({ version: z.string() });
const indexSchema = versionSchema.extend({ root: z.string(), blobIds: z.array(z.string()) });

function translateError(error: unknown): unknown {
  if (isCancel(error)) return new CancelledError();
  if (!isAxiosError(error)) return error;
  if (error.code === AxiosError.ETIMEDOUT) return new BackupError('timeout');
  const status = error.response?.status;
  // A success status means that the connection broke during the response body.
  if (!status || status < 300) return new BackupError('offline');
  return new BackupError(ERROR_CODES_BY_STATUS[status] ?? 'server_error');
}

function getPreconditionHeaders(expectedVersion: string | null): Record<string, string> {
  return expectedVersion === null
    ? { 'If-None-Match': '*' }
    : { 'If-Match': `"${expectedVersion}"` };
}

function createClient(
  httpClient: AxiosInstance,
  accountToken: string,
  signal?: AbortSignal,
): BackupClient {
  async function sendRequest<Body>(
    method: 'GET' | 'PUT' | 'DELETE',
    path: string,
    config: AxiosRequestConfig = {},
  ): Promise<Body> {
    const headers = { ...config.headers, Authorization: `Bearer ${accountToken}` };
    const url = `/backup${path}`;
    try {
      return (await httpClient.request<Body>({ ...config, method, url, headers, signal })).data;
    } catch (error) {
      throw translateError(error);
    }
  }

  return {
    listVaults: async () => vaultListSchema.parse(await sendRequest('GET', '')).vaults,
    deleteAllVaults: () => sendRequest('DELETE', '', { timeout: DELETION_TIMEOUT_MS }),
    deleteVault: (vaultId) =>
      sendRequest('DELETE', `/${vaultId}`, { timeout: DELETION_TIMEOUT_MS }),

    listBlobs: async (vaultId) =>
      blobListSchema.parse(await sendRequest('GET', `/${vaultId}`)).blobs,
    getBlob: async (vaultId, blobId) =>
      new Uint8Array(
        await sendRequest<ArrayBuffer>('GET', `/${vaultId}/blobs/${blobId}`, {
          responseType: 'arraybuffer',
        }),
      ),
    putBlob: (vaultId, blobId, bytes) =>
      sendRequest('PUT', `/${vaultId}/blobs/${blobId}`, {
        // axios sends the whole buffer behind a view, so the bytes get a buffer of their own.
        data: new Uint8Array(bytes).buffer,
        headers: { 'Content-Type': 'application/octet-stream' },
      }),
    deleteBlob: (vaultId, blobId) => sendRequest('DELETE', `/${vaultId}/blobs/${blobId}`),

    getWrappedKey: async (vaultId) =>
      keySchema.parse(await sendRequest('GET', `/${vaultId}/key`)).wrappedKey,
    putWrappedKey: (vaultId, wrappedKey) =>
      sendRequest('PUT', `/${vaultId}/key`, {
        data: { wrappedKey },
        headers: getPreconditionHeaders(null),
      }),

    getIndex: async (vaultId) => indexSchema.parse(await sendRequest('GET', `/${vaultId}/index`)),
    async putIndex(vaultId, index, expectedVersion) {
      const config = { data: index, headers: getPreconditionHeaders(expectedVersion) };
      return versionSchema.parse(await sendRequest('PUT', `/${vaultId}/index`, config)).version;
    },
  };
}

export function createBackupApi(httpClient: AxiosInstance): BackupApi {
  return { createClient: (accountToken, signal) => createClient(httpClient, accountToken, signal) };
}
