import { resolve } from 'node:path';
import { z } from 'zod';

const wholeNumber = (max: number) => {
  const error = `must be a whole number from 0 to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(0, { error }).max(max, { error });
};

const environment = z.object({
  PORT: wholeNumber(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('pg-booking-data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  OTP_GATEWAY_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }).optional(),
  // 200 residents behind one Wi-Fi, each polling and browsing, stay well under this.
  RATE_LIMIT_PER_MINUTE: wholeNumber(1e9).default(12_000),
  TRUST_PROXY: z.stringbool({ error: 'must be on or off' }).default(false),
  OPERATOR_CONTACT: z.string().optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
});

export type Settings = z.output<typeof environment>;

export function readSettings(overrides: Record<string, string | undefined> = {}): Settings {
  const given = Object.entries({ ...process.env, ...overrides }).filter(([, value]) => value);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${path.join('')} ${message}.`).join('\n'));
  return { ...data, DATA_DIR: resolve(data.DATA_DIR) };
}
