import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { BackupStore } from '../backup/backupStore';
import { ApiError } from '../errors';
import { DEFAULT_USAGE_LIMITS, type UsageLimits } from '../limits';
import type { Verifier } from '../billing/verifier';
import { lookUpKnownToken, verifyUnknownToken } from './authentication';
import { createBackupRouter } from './backupRoutes';
import { createEntitlementRouter } from './entitlementRoutes';
import { handleError } from './errorHandler';
import { limitOwnerRequests, limitVerifications } from './rateLimits';
import { logRequests } from './requestLog';

export interface AppOptions {
  store: BackupStore;
  verifier: Verifier;
  logger: Logger;
  limits?: Partial<UsageLimits>;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount?: number;
}

export function createApp(options: AppOptions): Express {
  const { store, verifier, logger, trustedProxyCount } = options;
  const limits = { ...DEFAULT_USAGE_LIMITS, ...options.limits };
  const verificationLimiter = limitVerifications(limits.addressVerificationsPerMinute);

  const app = express();
  app.disable('etag');
  if (trustedProxyCount) app.set('trust proxy', trustedProxyCount);
  app.use(logRequests(logger), helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await store.checkConnection().catch(() => {
      throw new ApiError('database_unavailable', 'The database does not respond.');
    });
    response.json({ status: 'ok' });
  });

  app.use('/entitlements', verificationLimiter);
  app.use(createEntitlementRouter(verifier));

  app.use(
    '/backup',
    lookUpKnownToken(store),
    verificationLimiter,
    verifyUnknownToken(store, verifier),
    limitOwnerRequests(limits.ownerRequestsPerHour),
  );
  app.use(createBackupRouter(store, limits));

  app.use(() => {
    throw new ApiError('route_not_found', 'No route matches this method and path.');
  });
  app.use(handleError);
  return app;
}
