import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

const { values } = parseArgs({ options: { phone: { type: 'boolean', default: false } } });

// The dev server signs anyone in, so it is on the network only when a phone must reach it.
const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
  env: { ...process.env, HOST: values.phone ? '0.0.0.0' : '127.0.0.1' },
  stdio: ['ignore', 'pipe', 'inherit'],
});
server.on('exit', (code) => process.exit(code ?? 0));
process.on('exit', () => server.kill());

// Its first line says where it is listening. Waiting for it keeps a failure to one line.
server.stdout.pipe(process.stdout);
const firstLine = String(await once(server.stdout, 'data'));
const port = /:(\d+)$/m.exec(firstLine)?.[1];

// Expo gets the terminal, for its QR code and its keys.
const expoCli = fileURLToPath(import.meta.resolve('expo/bin/cli'));
const expo = spawn(
  process.execPath,
  [expoCli, 'start', '--dev-client', values.phone ? '--lan' : '--localhost'],
  {
    cwd: 'dev/mobile',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEV_SERVER_PORT: port },
    stdio: 'inherit',
  },
);
expo.on('exit', (code) => process.exit(code ?? 0));
process.on('exit', () => expo.kill());

process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());
