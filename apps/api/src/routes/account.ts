import { Elysia } from 'elysia';
import type { Context } from '../context';

export const accountRoutes = (_ctx: Context) => new Elysia();
