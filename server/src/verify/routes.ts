import {readFileSync} from 'node:fs';

import {readToken} from '@ayar/core/codes';
import {found} from '@ayar/core/refusal';
import {languageFromTag} from '@ayar/core/text/language';
import {eq} from 'drizzle-orm';
import type {ErrorRequestHandler, Express, Request, Response} from 'express';

import type {Context} from '../context';
import {receipts} from '../db/schema';
import {noSuchRoute, refusalFor} from '../http/errors';
import {askedLanguage} from '../http/language';
import {limitByAddress} from '../http/limits';
import {findReceipt} from '../receipts/queries';
import {receiptPage, refusalPage} from './page';
import {FONTS} from './style';

const VERIFICATIONS_PER_MINUTE = 1200;

const languageOf = (request: Request) => languageFromTag(request.query.lang) ?? askedLanguage(request) ?? 'en';

const sendPage = (response: Response, page: string) =>
  response.set('X-Robots-Tag', 'noindex, nofollow').type('html').send(page);

export function verifyRoutes(app: Express, context: Context): void {
  const countVerification = limitByAddress(context.db, 'verify', VERIFICATIONS_PER_MINUTE);

  app.get('/verify/:token', async (request, response) => {
    await countVerification(request.ip);
    const token = found(readToken(request.params.token ?? ''));
    sendPage(
      response,
      receiptPage(found(await findReceipt(context, eq(receipts.verifyToken, token))), languageOf(request)),
    );
  });

  const answerWithPage: ErrorRequestHandler = (error: unknown, request, response, _next) => {
    const refusal = refusalFor(error, request);
    sendPage(response.status(refusal.status), refusalPage(refusal, languageOf(request)));
  };
  app.use('/verify', noSuchRoute, answerWithPage);

  for (const name of Object.keys(FONTS)) {
    const font = readFileSync(require.resolve(`vazirmatn/fonts/webfonts/Vazirmatn-${name}.woff2`));
    app.get(`/fonts/${name}.woff2`, (_request, response) => {
      response.set('Cache-Control', 'public, max-age=2592000').type('woff2').send(font);
    });
  }
}
