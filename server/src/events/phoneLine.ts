import {HEARTBEAT_MS, phoneFrame, type ServerFrame, SESSION_ENDED, type Topic, TOPICS} from '@ayar/core/api/events';
import {Refusal} from '@ayar/core/refusal';
import type {WebSocket} from 'ws';

import {type Caller, readCaller} from '../auth/caller';
import {hashToken} from '../auth/sessions';
import type {Context} from '../context';
import {markSeen, unseenNotices} from './notices';

const TRY_AGAIN_LATER = 1013;
const HELLO_WITHIN_MS = 10_000;

/** One phone's WebSocket. It says who it is in its first message, which keeps the token out of URLs and logs. */
export class PhoneLine {
  private caller: Caller | undefined;
  private deviceToken = '';
  private sentSeq = 0;
  private seenSeq = 0;
  private hinted = false;
  private answered = true;
  private work = Promise.resolve();
  private readonly socket: WebSocket;
  private readonly context: Context;

  constructor(socket: WebSocket, context: Context) {
    this.socket = socket;
    this.context = context;
    const silence = setTimeout(() => this.caller ?? socket.terminate(), HELLO_WITHIN_MS);
    // Each line keeps its own time, so a thousand phones' checks do not reach the database together.
    const heartbeat = setInterval(() => this.beat(), HEARTBEAT_MS);
    socket.on('close', () => {
      clearTimeout(silence);
      clearInterval(heartbeat);
    });
    socket.on('error', () => socket.terminate());
    socket.on('pong', () => (this.answered = true));
    socket.on('message', (data: Buffer) => this.inTurn(() => this.receive(data.toString())));
  }

  get shopId(): string | undefined {
    return this.caller?.shop.id;
  }

  changed(topics: readonly Topic[]): void {
    this.hinted = true;
    this.inTurn(async () => {
      if (topics.includes('shop') || topics.includes('corrections')) await this.catchUp();
      this.send({type: 'changed', topics});
    });
  }

  /** Drops a dead line, ends an expired session, and makes up for a hint that died with another process. */
  private beat(): void {
    if (!this.answered) return this.socket.terminate();
    this.answered = false;
    this.socket.ping();
    this.inTurn(async () => {
      const before = this.caller?.books.revision;
      await this.catchUp();
      this.send(
        this.hinted || before === this.caller?.books.revision ? {type: 'heartbeat'} : {type: 'changed', topics: TOPICS},
      );
      this.hinted = false;
    });
  }

  private inTurn(task: () => Promise<void>): void {
    this.work = this.work
      .then(() => (this.socket.readyState === this.socket.OPEN ? task() : undefined))
      .catch((error: unknown) => this.socket.close(error instanceof Refusal ? SESSION_ENDED : TRY_AGAIN_LATER));
  }

  private send(frame: ServerFrame): void {
    this.socket.send(JSON.stringify(frame));
  }

  private async receive(text: string): Promise<void> {
    const {db, clock} = this.context;
    const frame = phoneFrame.parse(JSON.parse(text));
    if (frame.type === 'hello' && !this.caller) {
      this.caller = await readCaller(db, clock, hashToken(frame.token));
      this.deviceToken = frame.deviceToken;
      this.send({type: 'ready'});
      await this.catchUp();
    } else if (frame.type === 'seen' && this.caller && frame.seq > this.seenSeq && frame.seq <= this.sentSeq) {
      this.seenSeq = frame.seq;
      await markSeen(db, this.caller.staff, this.deviceToken, frame.seq);
    }
  }

  /** Checks that the session still stands, then sends the notices that this phone has not had. */
  private async catchUp(): Promise<void> {
    if (!this.caller) return;
    const {db, clock} = this.context;
    this.caller = await readCaller(db, clock, this.caller.tokenHash);
    for (const notice of await unseenNotices(db, this.caller.staff, this.deviceToken)) {
      if (notice.seq <= this.sentSeq) continue;
      this.sentSeq = notice.seq;
      this.send({type: 'notice', notice});
    }
  }
}
