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
      // Messages carry no data: the first one means ready, and each later one a change.
      socket.onmessage = () => {
        socket.onmessage = () => listener('changed');
        listener('ready');
      };
      socket.onclose = () => listener('closed');
      return () => {
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
