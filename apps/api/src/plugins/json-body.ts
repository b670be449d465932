import { MAX_ACCOUNT_ENTRIES, MAX_REQUEST_BYTES } from '@evenhand/contracts';
import { Elysia } from 'elysia';
import { checkJsonSize } from '../lib/json-size';
import { Problem } from '../lib/problem';
import { readText, tooLarge } from '../lib/text';

const WHAT = 'The request body';
/** Elysia writes a body that it refuses into its error, indented, so depth multiplies its size. */
const MAX_DEPTH = 6;

/** Reads every body as JSON within the size limit, which the Node adapter does not enforce. */
export const jsonBodies = () =>
  new Elysia().onParse({ as: 'global' }, async ({ request, contentType }) => {
    if (request.method === 'DELETE') return null;
    const stream = request.body;
    try {
      if (Number(request.headers.get('content-length')) > MAX_REQUEST_BYTES) {
        throw tooLarge(WHAT, MAX_REQUEST_BYTES);
      }
      if (contentType !== 'application/json' || !stream) {
        throw new Problem('invalid', 'Send a JSON body, with Content-Type: application/json.');
      }
      const chunks = stream.values({ preventCancel: true });
      const text = await readText(chunks, WHAT, MAX_REQUEST_BYTES);
      checkJsonSize(text, WHAT, MAX_ACCOUNT_ENTRIES, MAX_DEPTH);
      return JSON.parse(text) as unknown;
    } catch (error) {
      // The rest is thrown away as it comes. Closing the socket would also lose the refusal.
      stream?.pipeTo(new WritableStream()).catch(() => undefined);
      throw error;
    }
  });
