import pg from 'pg';
import { withConnection } from '../src/db/client';
import { errorCode, explainConnectionFailure } from '../src/db/failures';

const DEV_DATABASE = 'postgres://localhost:5432/evenhand_dev';
const NO_SUCH_DATABASE = '3D000';

export const devDatabaseUrl = (): string => process.env.DATABASE_URL || DEV_DATABASE;

/** The address of another database on the same server. */
function siblingDatabase(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = `/${name}`;
  return sibling.href;
}

/** Runs a statement about a database from outside it. */
export async function administer(url: string, statement: (name: string) => string): Promise<void> {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
  await withConnection(siblingDatabase(url, 'postgres'), (client) =>
    client.query(statement(name)).catch((error: unknown) => {
      throw explainConnectionFailure(client, error);
    }),
  );
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await withConnection(url, (client) => client.query('select 1'));
  } catch (error) {
    if (errorCode(error) !== NO_SUCH_DATABASE) throw error;
    await administer(url, (name) => `create database ${name}`);
  }
}

/** A new, empty database beside the dev one, for a test or a benchmark to use and drop. */
export async function createScratchDatabase() {
  const name = `evenhand_scratch_${crypto.randomUUID().slice(0, 8)}`;
  const url = siblingDatabase(devDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => administer(url, (quoted) => `drop database ${quoted} with (force)`) };
}
