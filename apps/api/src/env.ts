import * as z from 'zod';
import { Problem } from './lib/problem';

const commaList = <T>(each: z.ZodType<T, string>) =>
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(each));
const count = (fallback: number) => z.coerce.number().int().positive().default(fallback);
const seconds = (fallback: number) => z.coerce.number().int().min(1).max(3600).default(fallback);

const Env = z.object({
  DATABASE_URL: z
    .string('set it to your database, as in postgres://user:password@localhost:5432/evenhand')
    .regex(/^postgres(ql)?:\/\//, 'it must start with postgres://'),
  DATABASE_TIMEOUT_SECONDS: seconds(20),
  IMPORT_TIMEOUT_SECONDS: seconds(300),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  WEB_ORIGINS: commaList(z.url({ protocol: /^https?$/ })).default([]),
  PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  CONTACT_EMAIL: z.email().optional(),
  REPORTS_PER_MINUTE: count(30),
  ACCOUNT_REQUESTS_PER_MINUTE: count(240),
  LOGIN_ISSUER: z.url().default('https://apis.roblox.com/oauth/'),
  LOGIN_CLIENT_ID: z.string().optional(),
  LOGIN_CLIENT_SECRET: z.string().optional(),
  LOGIN_REDIRECT_URIS: commaList(z.url()).default([]),
  LOGIN_PLATFORMS: commaList(z.enum(['ios', 'android', 'web'])).prefault('ios,android,web'),
});
export type Env = z.infer<typeof Env>;

/** Validates the settings. An empty variable counts as unset. */
export function readEnv(variables: Record<string, string | undefined> = process.env): Env {
  const set = Object.entries(variables).filter(([, value]) => value);
  const parsed = Env.safeParse(Object.fromEntries(set));
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new Problem('invalid', faults.join('; '));
}
