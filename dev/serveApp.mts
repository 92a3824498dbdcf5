import {createServer} from 'vite';

import {DEMO_PASSWORD, DEMO_STAFF} from './demo/logins';
import {webConfig} from './webConfig.mjs';

export async function serveApp(page: string, serverPort?: number): Promise<void> {
  const web = await (await createServer(webConfig(serverPort))).listen();
  console.log(`\nAyar is running at ${web.resolvedUrls?.local[0]}${page}\n`);
  for (const [role, {email}] of Object.entries(DEMO_STAFF))
    console.log(`  ${role.padEnd(11)}${email.padEnd(25)}${DEMO_PASSWORD}`);
}
