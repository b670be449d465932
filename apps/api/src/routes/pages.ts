import { Elysia } from 'elysia';
import type { Context } from '../context';
import { renderPages } from '../services/accounts/pages';

const HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'",
  'cache-control': 'public, max-age=3600',
};

export function pageRoutes(ctx: Context) {
  const routes = new Elysia({ detail: { hide: true } });
  for (const { path, html } of renderPages(ctx.env.CONTACT_EMAIL)) {
    routes.get(path, () => new Response(html, { headers: HEADERS }));
  }
  return routes;
}
