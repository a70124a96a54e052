import { randomUUID } from 'node:crypto';

import axios from 'axios';

export const encodeBase64 = (text: string) => Buffer.from(text).toString('base64');

function createPrecondition(version?: string) {
  return { headers: version ? { 'If-Match': `"${version}"` } : { 'If-None-Match': '*' } };
}

/** Returns an HTTP client that resolves for every status. */
export function createHttpClient(url: string, headers = {}) {
  return axios.create({
    baseURL: url,
    headers,
    validateStatus: null,
    proxy: false,
    maxRedirects: 0,
    timeout: 15_000,
  });
}

export function postReceipt(url: string, receipt: unknown) {
  return createHttpClient(url).post('/entitlements/verify', { receipt });
}

/** Returns a client for one vault, by default of a new account. */
export function createVaultClient(
  url: string,
  { token = `test.${randomUUID()}`, vaultId = 'vault' }: { token?: string; vaultId?: string } = {},
) {
  const http = createHttpClient(url, { Authorization: `Bearer ${token}` });
  const path = `/backup/${vaultId}`;
  return {
    http,
    token,
    putBlob: (id: string, content: Buffer | string = id) =>
      http.put(`${path}/blobs/${id}`, Buffer.from(content), {
        headers: { 'Content-Type': 'application/octet-stream' },
      }),
    getBlob: (id: string) => http.get(`${path}/blobs/${id}`, { responseType: 'arraybuffer' }),
    deleteBlob: (id: string) => http.delete(`${path}/blobs/${id}`),
    putKey: (key = 'key', version?: string) =>
      http.put(`${path}/key`, { wrappedKey: encodeBase64(key) }, createPrecondition(version)),
    getKey: () => http.get(`${path}/key`),
    putIndex: (blobIds: string[], version?: string, root = 'root') =>
      http.put(`${path}/index`, { root: encodeBase64(root), blobIds }, createPrecondition(version)),
    getIndex: () => http.get(`${path}/index`),
    deleteVault: () => http.delete(path),
    getOverview: async () => (await http.get('/backup')).data,
    listBlobIds: async (): Promise<string[]> =>
      (await http.get(path)).data.blobs.map((blob: { id: string }) => blob.id),
  };
}

export type VaultClient = ReturnType<typeof createVaultClient>;

/** Uploads a key and `blobIds`, commits the first index and resolves to its version. */
export async function createBackup(client: VaultClient, blobIds: string[]): Promise<string> {
  await client.putKey();
  for (const blobId of blobIds) await client.putBlob(blobId);
  const response = await client.putIndex(blobIds);
  if (response.status !== 200) throw new Error(`The commit failed: ${response.data.message}`);
  return response.data.version;
}
