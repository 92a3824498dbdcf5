import {LIMITS} from '@ayar/core/limits';
import compression from 'compression';
import {sql} from 'drizzle-orm';
import express, {type Express} from 'express';
import helmet from 'helmet';
import type {Logger} from 'pino';

import {authRoutes} from './auth/routes';
import {clientRoutes} from './clients/routes';
import type {Context} from './context';
import {correctionRoutes} from './corrections/routes';
import {deviceRoutes} from './events/routes';
import {exportRoutes} from './export/routes';
import {createApi} from './http/api';
import {answerWithRefusal, noSuchRoute} from './http/errors';
import {logRequests} from './http/logging';
import {priceRoutes} from './prices/routes';
import {type SpotFeed, spotQuoter} from './prices/spot';
import {receiptRoutes} from './receipts/routes';
import {reportRoutes} from './reports/routes';
import {shopRoutes} from './shop/routes';
import {staffRoutes} from './staff/routes';
import {vaultRoutes} from './vault/routes';
import {verifyRoutes} from './verify/routes';
import {STYLE_HASH} from './verify/style';

export interface AppOptions {
  logger: Logger;
  spotFeed?: SpotFeed;
  trustProxy?: boolean | number | string;
}

export function createApp(context: Context, options: AppOptions, announce: Parameters<typeof createApi>[2]): Express {
  const {logger, spotFeed, trustProxy = false} = options;
  const app = express().set('trust proxy', trustProxy).set('etag', false).disable('x-powered-by');
  const none = ["'none'"];

  app.use(logRequests(logger));
  app.use(
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: none,
          styleSrc: [STYLE_HASH],
          fontSrc: ["'self'"],
          imgSrc: ['data:'],
          baseUri: none,
          formAction: none,
          frameAncestors: none,
        },
      },
    }),
  );
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  // A reply that fits a few packets, as a write's does, arrives no sooner for being compressed.
  const compress = compression({threshold: '4kb'});
  app.use((request, response, next) => (request.method === 'GET' ? compress(request, response, next) : next()));
  app.use(express.json({limit: LIMITS.bodyBytes, strict: false, type: () => true}));

  const api = createApi(app, context, announce);
  receiptRoutes(api, context);
  api.open('health', async () => void (await context.db.execute(sql`select 1`)));
  priceRoutes(api, context, spotQuoter(spotFeed, context.clock, logger));
  for (const routes of [
    authRoutes,
    clientRoutes,
    correctionRoutes,
    deviceRoutes,
    exportRoutes,
    reportRoutes,
    shopRoutes,
    staffRoutes,
    vaultRoutes,
  ]) {
    routes(api, context);
  }
  verifyRoutes(app, context);
  return app.use(noSuchRoute, answerWithRefusal);
}
