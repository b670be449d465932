import { Elysia } from 'elysia';
import type { Context } from '../context';
import type { ReplyCache } from '../plugins/reply-cache';

export const valueRoutes = (_ctx: Context, _cache: ReplyCache) => new Elysia();
