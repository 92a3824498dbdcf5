import type {IncomingMessage} from 'node:http';
import type {Duplex} from 'node:stream';

import {EVENTS_PATH, type Topic, TOPICS} from '@ayar/core/api/events';
import {WebSocketServer} from 'ws';

import type {Context} from '../context';
import {PhoneLine} from './phoneLine';

/** The phones that are connected to this process. */
export function openSwitchboard(context: Context) {
  const lines = new Set<PhoneLine>();
  const sockets = new WebSocketServer({noServer: true, path: EVENTS_PATH, maxPayload: 2048});

  return {
    answer(request: IncomingMessage, stream: Duplex, head: Buffer) {
      sockets.handleUpgrade(request, stream, head, socket => {
        const line = new PhoneLine(socket, context);
        lines.add(line);
        socket.on('close', () => lines.delete(line));
      });
    },
    changed(shopId: string, topics: Topic[]) {
      for (const line of lines) if (line.shopId === shopId) line.changed(topics);
    },
    missed() {
      for (const line of lines) if (line.shopId) line.changed(TOPICS);
    },
    close() {
      sockets.close();
      for (const socket of sockets.clients) socket.terminate();
    },
  };
}
