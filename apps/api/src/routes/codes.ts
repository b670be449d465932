import { Elysia } from 'elysia';
import type { Context } from '../context';
import type { ReplyCache } from '../plugins/reply-cache';

export const codeRoutes = (_ctx: Context, _cache: ReplyCache) => new Elysia();
