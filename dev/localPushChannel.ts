import type {PushMessage} from '@ayar/core/api/events';

import type {PushChannel} from '@/services/alerts';

import type {MemoryBackend} from '../test/memory/backend';

/** Emits the in-memory backend's events. */
export function localPushChannel(backend: MemoryBackend, token: string): PushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  let stop: (() => void) | undefined;
  return {
    register: async () => void (stop = backend.listen(token, message => handlers.forEach(handler => handler(message)))),
    unregister: async () => stop?.(),
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
