import {type Figures, figuresIn} from './text/figures';
import {fill, type Language, type Values} from './text/language';
import {REFUSALS} from './text/refusals';

export type RefusalCode = keyof typeof REFUSALS;

const STATUS: Partial<Record<RefusalCode, number>> = {
  not_json: 400,
  bad_credentials: 401,
  session_expired: 401,
  session_revoked: 401,
  forbidden: 403,
  self_approval: 403,
  not_your_request: 403,
  not_found: 404,
  too_large: 413,
  too_many_attempts: 429,
  too_many_requests: 429,
  server_fault: 500,
  database_away: 503,
  feed_not_set: 503,
  feed_away: 503,
};

/** A request that the rules turn down. It changes nothing, and can say why in any of the three languages. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  private readonly values: (figures: Figures) => Values;

  constructor(code: RefusalCode, values: (figures: Figures) => Values = () => ({})) {
    super(code);
    this.code = code;
    this.status = STATUS[code] ?? 422;
    this.values = values;
  }

  messageIn(language: Language): string {
    return fill(REFUSALS[this.code][language], this.values(figuresIn(language)));
  }
}

export type Outcome<Value> = {value: Value; refusal?: undefined} | {value?: undefined; refusal: Refusal};

/** Runs a rule and returns its refusal, for callers that show one beside a field. */
export function attempt<Value>(rule: () => Value): Outcome<Value> {
  try {
    return {value: rule()};
  } catch (error) {
    if (error instanceof Refusal) return {refusal: error};
    throw error;
  }
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Refusal('not_found');
  return value;
}
