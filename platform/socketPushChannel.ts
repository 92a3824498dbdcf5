import {
  EVENTS_PATH,
  HEARTBEAT_MS,
  type PhoneFrame,
  type PushMessage,
  type ServerFrame,
  SESSION_ENDED,
  TOPICS,
} from '@ayar/core/api/events';
import ReconnectingSocket from 'partysocket/ws';

import {clientFor} from '@/api/client';
import {createHttpBackend} from '@/api/httpBackend';
import type {PushChannel} from '@/services/alerts';

/** A WebSocket to our own server. It reconnects by itself, and then catches up without repeating a notice. */
export function createSocketPushChannel({
  apiUrl,
  token,
  platform,
}: {
  apiUrl: string;
  token: string;
  platform: string;
}): PushChannel {
  const call = clientFor(createHttpBackend(apiUrl), {token});
  const handlers = new Set<(message: PushMessage) => void>();
  const socket = new ReconnectingSocket(apiUrl.replace(/^http/, 'ws') + EVENTS_PATH, [], {
    startClosed: true,
    minReconnectionDelay: 1_000 + Math.random() * 1_000,
    maxReconnectionDelay: 10_000,
    connectionTimeout: 15_000,
    maxEnqueuedMessages: 0,
  });
  let silence: ReturnType<typeof setTimeout> | undefined;
  let lastSeq = 0;

  const emit = (message: PushMessage) => handlers.forEach(handler => handler(message));
  const send = (frame: PhoneFrame) => socket.send(JSON.stringify(frame));

  // A mobile network can drop a connection without ever closing it.
  function expectNews() {
    clearTimeout(silence);
    silence = setTimeout(() => socket.reconnect(), 2.5 * HEARTBEAT_MS);
  }

  async function unregister() {
    clearTimeout(silence);
    socket.close();
  }

  socket.onmessage = ({data}) => {
    expectNews();
    const frame = JSON.parse(String(data)) as ServerFrame;
    if (frame.type === 'ready') emit({type: 'changed', topics: TOPICS});
    if (frame.type === 'changed') emit(frame);
    if (frame.type !== 'notice') return;
    send({type: 'seen', seq: frame.notice.seq});
    if (frame.notice.seq > lastSeq) emit(frame);
    lastSeq = Math.max(lastSeq, frame.notice.seq);
  };

  socket.onclose = ({code}) => {
    if (code !== SESSION_ENDED) return;
    void unregister();
    // The refetch that this causes is answered with the reason, and signs the app out.
    emit({type: 'changed', topics: ['shop']});
  };

  return {
    async register(deviceToken) {
      socket.onopen = () => {
        expectNews();
        const hello = () => send({type: 'hello', token, deviceToken});
        call('registerDevice', {body: {deviceToken, platform}}).then(hello, hello);
      };
      socket.reconnect();
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    unregister,
  };
}
