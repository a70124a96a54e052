import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serializeError } from '../logger';

/** Logs the method, route pattern, status and duration: no URL, header, address or body. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method }),
      res: (response: Response) => ({
        route: response.req.route?.path,
        status: response.statusCode,
      }),
      err: serializeError,
    },
  });
}
