import type {Unsubscribe} from './Unsubscribe';

export type LiveEvent = 'ready' | 'changed' | 'closed';

export interface LiveChannel {
  /** Opens one connection. `closed` is its last event. */
  connect(token: string, listener: (event: LiveEvent) => void): Unsubscribe;
}

export function createLiveChannel(apiUrl: string): LiveChannel {
  return {
    connect(token, listener) {
      const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/sync/live`);
      socket.onopen = () => socket.send(JSON.stringify({token}));
      socket.onmessage = message => {
        listener((JSON.parse(String(message.data)) as {type: LiveEvent}).type);
      };
      socket.onclose = () => listener('closed');
      return () => {
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
