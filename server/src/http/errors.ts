import {Refusal} from '@ayar/core/refusal';
import {languageFromTag} from '@ayar/core/text/language';
import type {ErrorRequestHandler, Request} from 'express';

import {driverError, isDatabaseAway} from '../db/database';
import {askedLanguage} from './language';

/** What to tell the caller about any error. A fault of ours is logged, and never described to them. */
export function refusalFor(error: unknown, request: Request): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof URIError) return new Refusal('not_found');
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    return new Refusal(error.status === 413 ? 'too_large' : 'not_json');
  }
  // Only the stack: a database error's other fields can quote the row.
  const cause = driverError(error);
  request.log.error({fault: cause instanceof Error ? cause.stack : String(cause)}, 'request failed');
  return new Refusal(isDatabaseAway(error) ? 'database_away' : 'server_fault');
}

export function noSuchRoute(): never {
  throw new Refusal('not_found');
}

export const answerWithRefusal: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  // A phone that hangs up on a download is no fault of ours.
  if (error instanceof Error && 'code' in error && error.code === 'ERR_STREAM_PREMATURE_CLOSE') return;
  const refusal = refusalFor(error, request);
  // A reply that has begun is cut, so that it cannot pass for a whole one.
  if (response.headersSent) return void response.destroy();
  const language = askedLanguage(request) ?? languageFromTag(response.locals.language) ?? 'en';
  response.status(refusal.status).json({code: refusal.code, message: refusal.messageIn(language)});
};
