// Exports every platform of the entry in the current folder.
const { spawnSync } = require('node:child_process');

const flags = ['--platform', 'all', '--source-maps'];
if (process.platform === 'linux' && process.arch !== 'x64') {
  console.warn('Hermes has no compiler for this machine, so the phone bundles stay JavaScript.');
  flags.push('--no-bytecode');
}

const { status } = spawnSync(`expo export ${flags.join(' ')}`, { shell: true, stdio: 'inherit' });
process.exitCode = status ?? 1;
