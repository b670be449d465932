import { Elysia } from 'elysia';
import type { Context } from '../context';

export const pageRoutes = (_ctx: Context) => new Elysia();
