import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface RecordedRequest {
  method: string;
  url: string;
  headers: string[];
  body: Buffer;
}

/** A status to respond with, or the point at which the connection is cut. */
type Fault = number | 'dropRequest' | 'dropResponse' | 'noResponse' | undefined;

/** A loopback proxy in front of the test server that records requests and injects faults. */
export async function startProxy(targetUrl: string) {
  const createDefaults = () => ({
    requests: [] as RecordedRequest[],
    getFault: (_request: RecordedRequest): Fault | Promise<Fault> => undefined,
    editResponse: (_request: RecordedRequest, body: Buffer) => body,
  });
  const proxy = createDefaults();

  const server = createServer(async (request, response) => {
    const { method, url, headers, rawHeaders } = request;
    const body = await buffer(request).catch(() => null);
    if (!body) return;
    const recordedRequest = { method, url, headers: rawHeaders, body };
    proxy.requests.push(recordedRequest);
    const fault = await proxy.getFault(recordedRequest);
    if (fault === 'noResponse') return;
    if (fault === 'dropRequest') return response.destroy();
    if (typeof fault === 'number') return response.writeHead(fault).end();

    const [upstream] = await once(
      sendRequest(targetUrl + url, { method, headers }).end(body),
      'response',
    );
    const responseBody = proxy.editResponse(recordedRequest, await buffer(upstream));
    if (fault === 'dropResponse') return response.destroy();
    response.writeHead(upstream.statusCode, {
      ...upstream.headers,
      'content-length': responseBody.length,
    });
    response.end(responseBody);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    reset: () => void Object.assign(proxy, createDefaults()),
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  });
}

export function isBlobUpload({ method, url }: RecordedRequest) {
  return method === 'PUT' && url.includes('/blobs/');
}

export function isBlobDownload({ method, url }: RecordedRequest) {
  return method === 'GET' && url.includes('/blobs/');
}

export function isCommit({ method, url }: RecordedRequest) {
  return method === 'PUT' && url.endsWith('/index');
}
