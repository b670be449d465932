import { startRelease } from '../support/release';

export default async function startServers() {
  const { ctx, stop } = await startRelease();
  process.env.E2E_DATABASE_URL = ctx.env.DATABASE_URL;
  return stop;
}
