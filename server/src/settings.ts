import express from 'express';
import * as z from 'zod';

const webAddress = z
  .url({protocol: /^https?$/, error: 'must be an http or https address'})
  .refine(url => !/^\w+:\/\/[^/?#]*@/.test(url), 'must hold no user name or password');

const wholeNumber = (least: number, most: number) =>
  z
    .string()
    .refine(
      text => /^\d+$/.test(text) && Number(text) >= least && Number(text) <= most,
      `must be a whole number from ${least} to ${most}`,
    )
    .transform(Number);

const trustProxy = z
  .string()
  .transform(value => (/^\d+$/.test(value) ? Number(value) : value === 'true' || (value !== 'false' && value)))
  .refine(value => {
    try {
      return Boolean(express().set('trust proxy', value));
    } catch {
      return false;
    }
  }, 'must be the number of proxies in front of the server, or their addresses');

const database = z.object({
  DATABASE_URL: z
    .string("must be set to PostgreSQL's address")
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const server = database
  .extend({
    DATABASE_CONNECTIONS: wholeNumber(2, 1000).optional(),
    DATABASE_TIMEOUT_MS: wholeNumber(1000, 600_000).optional(),
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: webAddress
      .regex(/^[^?#]*$/, 'must have no query or fragment')
      .transform(url => url.replace(/\/+$/, '')),
    TRUST_PROXY: trustProxy.default(false),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent').default('info'),
    SPOT_GOLD_URL: webAddress.optional(),
    SPOT_SILVER_URL: webAddress.optional(),
    SPOT_PRICE_PATH: z.string().optional(),
  })
  .superRefine((settings, context) => {
    const feed = ['SPOT_GOLD_URL', 'SPOT_SILVER_URL', 'SPOT_PRICE_PATH'] as const;
    const missing = feed.filter(name => !settings[name]);
    if (missing.length === feed.length) return;
    for (const name of missing)
      context.addIssue({code: 'custom', path: [name], message: 'must be set along with the other SPOT_ settings'});
  });

function read<Schema extends z.ZodType>(schema: Schema, environment: NodeJS.ProcessEnv): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(issue => `${String(issue.path[0])} ${issue.message}.`).join('\n'));
}

export const serverSettings = (environment: NodeJS.ProcessEnv) => read(server, environment);
export const databaseSettings = (environment: NodeJS.ProcessEnv) => read(database, environment);
