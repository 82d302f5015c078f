import { require as requireTypeScript } from 'tsx/cjs/api';

export default async function startServer() {
  const { startDevServerProcess } = requireTypeScript('../dev-server-process.ts', import.meta.url);

  globalThis.devServer = await startDevServerProcess();
  process.env.TEST_SERVER_URL = globalThis.devServer.url;
  process.env.TEST_DATABASE_URL = globalThis.devServer.databaseUrl;
}
