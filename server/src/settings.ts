import {z} from 'zod';
import {LOG_LEVELS} from './http/log';

const whole = (least: number, most: number) => {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number({error}).int({error}).min(least).max(most);
};

const proxy = z.union([
  z.enum(['loopback', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string({
      error: 'must be an address like postgres://user:password@host/stockslip',
    })
    .regex(/^postgres(ql)?:\/\//),
});

export const secretSettings = databaseSettings.extend({
  TOKEN_SECRET: z
    .string({
      error: 'must be at least 32 characters, as from: openssl rand -hex 32',
    })
    .min(32),
});

export const serverSettings = secretSettings
  .extend({
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        hostname: /./,
        error: 'must be an address like smtp://127.0.0.1:2525',
      })
      .optional(),
    MAIL_FROM: z
      .string({error: 'must be an e-mail address'})
      .regex(/\S@\S/)
      .optional(),
    SMS_URL: z
      .url({
        protocol: /^https?$/,
        abort: true,
        error: 'must be an http:// or https:// address',
      })
      .refine(
        url => !new URL(url).username,
        'must carry its key in the path or query, not before the host',
      )
      .optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: whole(0, 65_535).default(8080),
    SIGN_UP: z.enum(['closed', 'open'], 'must be closed or open').optional(),
    SMS_PER_DAY: whole(1, 1_000_000).optional(),
    PHOTO_MB: whole(0, 1_000_000).optional(),
    RATE_LIMIT: whole(1, Number.MAX_SAFE_INTEGER).optional(),
    POOL_SIZE: whole(2, 1000).optional(),
    TRUST_PROXY: z
      .string()
      .refine(
        list =>
          list.split(',').every(item => proxy.safeParse(item.trim()).success),
        'must list the proxies’ addresses or ranges, like 10.0.0.5,10.1.0.0/16',
      )
      .optional(),
    LOG_LEVEL: z
      .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
      .default('info'),
  })
  .refine(({SMTP_URL, SMS_URL}) => SMTP_URL ?? SMS_URL, {
    path: ['SMTP_URL'],
    error: 'or SMS_URL must be set, to deliver sign-in codes',
    when: () => true,
  })
  .refine(({SMTP_URL, MAIL_FROM}) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set along with SMTP_URL',
    when: () => true,
  });

/** Throws with a line for each bad setting. The lines never repeat a value, which may be a secret. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const set = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(set));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues
      .map(({path, message}) => `${path.join()} ${message}`)
      .join('\n'),
  );
}
