import { openContext, type Context } from '../context';
import { readEnv } from '../env';
import { runCurator } from './program';

let opened: Context | undefined;

// A reader such as `head` may stop before the output does.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

process.exitCode = await runCurator(process.argv.slice(2), {
  context: async () =>
    (opened ??= await openContext(readEnv({ LOG_LEVEL: 'error', ...process.env }), {
      logTo: process.stderr,
    })),
  out: (text) => process.stdout.write(text),
  err: (text) => process.stderr.write(text),
});
await opened?.close();
