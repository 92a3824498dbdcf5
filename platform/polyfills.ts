// uuid needs crypto.getRandomValues, and the app makes an id as soon as it loads.
import 'react-native-get-random-values';

// partysocket copies every message into a MessageEvent. React Native has Event and EventTarget as globals, but not this.
class MessageEvent extends Event {
  readonly data: unknown;

  constructor(type: string, {data = null}: {data?: unknown} = {}) {
    super(type);
    this.data = data;
  }
}

Object.assign(globalThis, {MessageEvent});
