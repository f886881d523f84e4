import { createIdleSocket } from '../../tests/support/memoryPlatform';
import { openLiveConnection } from './liveConnection';
import type { Socket } from './platform';

const connect = () => {
  const sockets: Socket[] = [];
  const sentMessages: unknown[] = [];
  const events: string[] = [];
  const openSocket = (url: string) => {
    sockets.push({
      ...createIdleSocket(url),
      send: message => sentMessages.push(message),
    });
    return sockets[sockets.length - 1];
  };
  const close = openLiveConnection({
    platform: {
      apiUrl: 'http://127.0.0.1',
      network: { httpAdapter: 'xhr', openSocket },
    },
    token: 'secret',
    onEvent: type => events.push(type),
    onRefused: () => events.push('refused'),
  });
  return { sockets, sentMessages, events, close };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the token first, then reports events', () => {
  const { sockets, sentMessages, events } = connect();
  sockets[0].onopen?.();
  sockets[0].onmessage?.({ data: '{"type":"vault"}' });
  expect([sentMessages, events]).toEqual([['{"token":"secret"}'], ['vault']]);
});

it('reconnects within a second of a loss', () => {
  const { sockets } = connect();
  sockets[0].onclose?.({ code: 1006 });
  jest.advanceTimersByTime(1000);
  expect(sockets).toHaveLength(2);
});

it('stops reconnecting once closed', () => {
  const { sockets, close } = connect();
  sockets[0].onclose?.({ code: 1006 });
  close();
  jest.advanceTimersByTime(60_000);
  expect(sockets).toHaveLength(1);
});
