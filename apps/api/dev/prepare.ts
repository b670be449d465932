import { exitOnFailure } from '../src/lib/process';
import { createDatabaseIfMissing, devDatabaseUrl } from './database';

// Runs before anything else starts, so that a missing server is the only line on the screen.
await createDatabaseIfMissing(devDatabaseUrl()).catch(exitOnFailure);
