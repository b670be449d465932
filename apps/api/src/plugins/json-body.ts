import { MAX_REQUEST_BYTES } from '@evenhand/contracts';
import { Elysia } from 'elysia';
import { Problem } from '../lib/problem';
import { readText, tooLarge } from '../lib/text';

const WHAT = 'The request body';

/** Reads every body as JSON within the size limit, which the Node adapter does not enforce. */
export const jsonBodies = () =>
  new Elysia().onParse({ as: 'global' }, async ({ request, contentType }) => {
    if (Number(request.headers.get('content-length')) > MAX_REQUEST_BYTES) {
      throw tooLarge(WHAT, MAX_REQUEST_BYTES);
    }
    if (contentType !== 'application/json' || !request.body) {
      throw new Problem('invalid', 'Send a JSON body, with Content-Type: application/json.');
    }
    // Cancelling the stream would close the socket before the refusal is sent.
    const chunks = request.body.values({ preventCancel: true });
    return JSON.parse(await readText(chunks, WHAT, MAX_REQUEST_BYTES)) as unknown;
  });
