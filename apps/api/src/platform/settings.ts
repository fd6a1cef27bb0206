import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { SetupError } from './errors.ts';

export const userFolders = envPaths('home-shopping', { suffix: '' });

const PORT_RULE = 'must be a whole number from 0 to 65535';
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const commaList = z
  .string()
  .transform((text): string[] => text.toLowerCase().match(/[^\s,]+/g) ?? [])
  .default([]);

const variablesSchema = z.object({
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE).default(3000),
  HOST: z.string().default('127.0.0.1'),
  SHOP_DATA_DIR: z.string().default(join(userFolders.data, 'shop')),
  MONGODB_URL: z
    .string()
    .regex(/^mongodb(\+srv)?:\/\//, 'must start with mongodb:// or mongodb+srv://')
    .optional(),
  SHOP_PUBLIC_URL: webAddress.optional(),
  SHOP_PAYMENTS: z.enum(['test', 'off'], 'must be "test" or "off"').default('off'),
  SHOP_STAFF_TOKEN: z.string().min(32, 'must have 32 characters or more').optional(),
  SHOP_RATE_LIMITS: z.enum(['on', 'off'], 'must be "on" or "off"').default('on'),
  SHOP_TRUSTED_PROXIES: commaList.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges')),
  ),
  SHOP_LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
  SHOP_PAYBACK_URL: webAddress.optional(),
  SHOP_PAYBACK_PARTNER: z.string().max(10, 'must have 10 characters or fewer').optional(),
  SHOP_PAYBACK_PRINCIPAL: z.string().optional(),
  SHOP_PAYBACK_CREDENTIAL: z.string().optional(),
  SHOP_PAYBACK_ALIAS_TYPE: z.coerce.number('must be a whole number').int('must be a whole number').optional(),
  SHOP_PAYBACK_CHANNEL: z.enum(['4', '15'], 'must be 4 or 15').optional(),
});
type Variables = z.output<typeof variablesSchema>;

export interface PaybackSettings {
  url: string;
  partner: string;
  principal: string;
  credential: string;
  aliasType: number;
  channel: string;
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  mongodbUrl: string | undefined;
  /** Where customers reach the shop, without a closing slash. */
  publicUrl: string;
  testPayments: boolean;
  staffToken: string | undefined;
  rateLimits: boolean;
  trustedProxies: string[];
  logLevel: Variables['SHOP_LOG_LEVEL'];
  payback: PaybackSettings | undefined;
}

function neededWith<Name extends keyof Variables>(
  variables: Variables,
  cause: keyof Variables,
  name: Name,
): NonNullable<Variables[Name]> {
  const value = variables[name];
  if (value === undefined) throw new SetupError(`${name} must be set too, because ${cause} is.`);
  return value;
}

function paybackSettings(variables: Variables): Settings['payback'] {
  if (!variables.SHOP_PAYBACK_URL) return undefined;
  return {
    url: variables.SHOP_PAYBACK_URL,
    partner: neededWith(variables, 'SHOP_PAYBACK_URL', 'SHOP_PAYBACK_PARTNER'),
    principal: neededWith(variables, 'SHOP_PAYBACK_URL', 'SHOP_PAYBACK_PRINCIPAL'),
    credential: neededWith(variables, 'SHOP_PAYBACK_URL', 'SHOP_PAYBACK_CREDENTIAL'),
    aliasType: neededWith(variables, 'SHOP_PAYBACK_URL', 'SHOP_PAYBACK_ALIAS_TYPE'),
    channel: neededWith(variables, 'SHOP_PAYBACK_URL', 'SHOP_PAYBACK_CHANNEL'),
  };
}

/** The address at which a browser on this machine reaches a server that listens on `host`. */
export function localUrl(host: string, port: number): string {
  const name = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

/** An empty variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const parsed = variablesSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const faults = parsed.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`);
    throw new SetupError([...new Set(faults)].join('\n'));
  }
  const variables = parsed.data;
  return {
    port: variables.PORT,
    host: variables.HOST,
    dataDir: resolve(variables.SHOP_DATA_DIR),
    mongodbUrl: variables.MONGODB_URL,
    publicUrl: variables.SHOP_PUBLIC_URL?.replace(/\/+$/, '') ?? localUrl(variables.HOST, variables.PORT),
    testPayments: variables.SHOP_PAYMENTS === 'test',
    staffToken: variables.SHOP_STAFF_TOKEN,
    rateLimits: variables.SHOP_RATE_LIMITS === 'on',
    trustedProxies: variables.SHOP_TRUSTED_PROXIES,
    logLevel: variables.SHOP_LOG_LEVEL,
    payback: paybackSettings(variables),
  };
}
