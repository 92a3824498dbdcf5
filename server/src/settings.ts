import express from 'express';
import * as z from 'zod';

const webAddress = z.url({protocol: /^https?$/, error: 'must be an http or https address'});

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
    PORT: z
      .string()
      .refine(port => /^\d+$/.test(port) && Number(port) < 65_536, 'must be a port number')
      .transform(Number)
      .default(3000),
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
