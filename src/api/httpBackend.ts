import {type Backend, TIME_LIMIT_MS} from './backend';

export const createHttpBackend = (apiUrl: string): Backend => ({
  async send({path, ...request}) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIME_LIMIT_MS);
    try {
      const response = await fetch(apiUrl + path, {...request, signal: controller.signal});
      return {status: response.status, body: response.status === 204 ? undefined : await response.json()};
    } finally {
      clearTimeout(timer);
    }
  },
});
