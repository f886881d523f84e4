import type { AxiosAdapter } from 'axios';

export type Socket = Pick<
  WebSocket,
  'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'
>;

export interface Network {
  /** The value of axios's `adapter` option. */
  httpAdapter: AxiosAdapter | 'xhr';
  openSocket(url: string): Socket;
}

/** XMLHttpRequest and WebSocket, which React Native and browsers both provide. */
export const systemNetwork: Network = {
  httpAdapter: 'xhr',
  openSocket: url => new WebSocket(url),
};
