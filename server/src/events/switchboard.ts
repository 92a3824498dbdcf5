import type {Server} from 'node:http';

import {EVENTS_PATH, type Topic, TOPICS} from '@ayar/core/api/events';
import {WebSocketServer} from 'ws';

import type {Context} from '../context';
import {PhoneLine} from './phoneLine';

/** The phones that are connected to this process. */
export function openSwitchboard(server: Server, context: Context) {
  const lines = new Set<PhoneLine>();
  const sockets = new WebSocketServer({noServer: true, path: EVENTS_PATH, maxPayload: 2048});

  server.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, socket => {
      const line = new PhoneLine(socket, context);
      lines.add(line);
      socket.on('close', () => lines.delete(line));
    }),
  );

  return {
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
