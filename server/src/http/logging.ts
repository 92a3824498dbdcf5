import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

declare module 'express-serve-static-core' {
  interface Request {
    log: Logger;
  }
}

/** One line for each request. It names the route's pattern and not the URL, which can hold a receipt's token. */
export const logRequests =
  (logger: Logger): RequestHandler =>
  (request, response, next) => {
    const started = performance.now();
    request.log = logger;
    response.once('close', () => {
      const {shopId, uid} = response.locals;
      const route = (request.route as {path: string} | undefined)?.path;
      const status = response.writableFinished ? response.statusCode : 'cut';
      logger.info(
        {method: request.method, route, status, ms: Math.round(performance.now() - started), shopId, uid},
        'request',
      );
    });
    next();
  };
