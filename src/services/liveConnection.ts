import { createBackoff } from './backoff';
import type { PlatformServices, Socket } from './platform';

/** The WebSocket close code for a token that is invalid or arrived too late. */
const POLICY_VIOLATION = 1008;

export type LiveEventType = 'vault' | 'prices' | 'account';

interface LiveConnectionOptions {
  platform: Pick<PlatformServices, 'apiUrl' | 'network'>;
  token: string;
  onEvent(type: LiveEventType): void;
  onRefused(): void;
}

/** Keeps a WebSocket open, reconnecting after each loss. Returns the function that closes it. */
export const openLiveConnection = ({
  platform,
  token,
  onEvent,
  onRefused,
}: LiveConnectionOptions) => {
  let socket: Socket;
  const backoff = createBackoff(() => connectSocket());

  const connectSocket = () => {
    socket = platform.network.openSocket(
      `${platform.apiUrl.replace(/^http/, 'ws')}/live`,
    );
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      backoff.reset();
      onEvent(JSON.parse(data).type);
    };
    socket.onclose = ({ code }) => {
      backoff.scheduleRetry();
      if (code === POLICY_VIOLATION) {
        onRefused();
      }
    };
  };

  connectSocket();
  return () => {
    backoff.reset();
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
};
