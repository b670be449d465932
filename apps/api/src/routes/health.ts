import { ERROR_STATUS } from '@evenhand/contracts';
import { Elysia } from 'elysia';
import type { Context } from '../context';
import { Health, readHealth } from '../services/health';
import { describeRoute, orUnavailable } from './describe';

export const healthRoutes = (ctx: Context) =>
  new Elysia().get(
    '/health',
    async ({ set }) => {
      const health = await readHealth(ctx);
      if (health.database === 'down') set.status = ERROR_STATUS.unavailable;
      return health;
    },
    {
      detail: describeRoute('The database and the age of each list', Health, orUnavailable(Health)),
    },
  );
