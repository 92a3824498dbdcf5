import {execFile, spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {rm} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

const SERVER = path.join(__dirname, '../../../server');

export const PUBLIC_URL = 'https://ayar.example';

export interface ServerProcess {
  url: string;
  pid: number;
  /** All that it has written to standard output and standard error. */
  output(): string;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Compiles the production server into a folder of its own, so that runs side by side do not overwrite each other. */
export async function buildServer() {
  const outdir = path.join(SERVER, '.cache', `build-${randomUUID()}`);
  await promisify(execFile)(process.execPath, ['build.mjs', outdir], {cwd: SERVER});
  const stops: ServerProcess['stop'][] = [];

  /** Runs it on a free loopback port. Rejects with what it printed if it ends before it listens. */
  function start(settings: NodeJS.ProcessEnv): Promise<ServerProcess> {
    const postgres = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
    const child = spawn(process.execPath, ['--enable-source-maps', path.join(outdir, 'main.js')], {
      env: {...Object.fromEntries(postgres), HOST: '127.0.0.1', PORT: '0', PUBLIC_URL, ...settings},
    });
    const printed: Buffer[] = [];
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => printed.push(chunk));
    const output = () => Buffer.concat(printed).toString();
    const ended = once(child, 'close').then(() => child.exitCode);
    const stop = (signal?: NodeJS.Signals) => {
      child.kill(signal);
      return ended;
    };
    stops.push(stop);

    return new Promise((resolve, reject) => {
      child.stdout.on('data', function untilListening() {
        const port = /"port":(\d+),"msg":"listening"/.exec(output())?.[1];
        if (!port) return;
        child.stdout.off('data', untilListening);
        resolve({url: `http://127.0.0.1:${port}`, pid: Number(child.pid), output, stop});
      });
      ended.then(code => reject(new Error(`The server exited with ${code}: ${output()}`)), reject);
    });
  }

  return {
    start,
    /** Ends every process that is still running, and removes the build. */
    async discard() {
      await Promise.all(stops.map(stop => stop('SIGKILL')));
      await rm(outdir, {recursive: true});
    },
  };
}

export type ServerBuild = Awaited<ReturnType<typeof buildServer>>;
