import { Elysia } from 'elysia';
import type { Context } from '../context';
import { readHealth } from '../services/health';

export const healthRoutes = (ctx: Context) =>
  new Elysia().get('/health', () => readHealth(ctx), {
    detail: { summary: 'The database and the age of each list. 503 when the database is down.' },
  });
