import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import {pino} from 'pino';
import {build, preview} from 'vite';

import {createScratchDatabase, dropDatabase} from '../../dev/database';
import {standInFeed} from '../../dev/spotFeed';
import {LOOPBACK, webConfig} from '../../dev/webConfig.mjs';
import {startServer} from '../../server/src/server';

const [port, outDir] = [await getPort({host: LOOPBACK}), await mkdtemp(path.join(tmpdir(), 'ayar-web-'))];
const config = {...webConfig(port), build: {outDir, rollupOptions: {input: 'dev/web/app.html'}}, preview: {port: 0}};
await build(config);

const databaseUrl = await createScratchDatabase();
const apiUrl = `http://${LOOPBACK}:${port}`;
const server = await startServer({
  databaseUrl,
  publicUrl: apiUrl,
  host: LOOPBACK,
  port,
  spotFeed: standInFeed,
  logger: pino({level: 'error'}, process.stderr),
});
const web = await preview({...config, logLevel: 'silent'});

process.once('SIGINT', async () => {
  await server.stop();
  await Promise.all([dropDatabase(databaseUrl), rm(outDir, {recursive: true})]);
  process.exit();
});
console.log(`ready ${web.resolvedUrls.local[0]}app.html ${apiUrl} ${databaseUrl}`);
