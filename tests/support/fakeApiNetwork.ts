import { AxiosError, type AxiosResponse } from 'axios';
import { createFakeApi } from '../../dev/fakeServer/fakeApi';
import type { Network } from '../../src/services/platform';
import { createIdleSocket } from './memoryPlatform';

const readFields = (data: unknown) =>
  typeof data === 'string'
    ? JSON.parse(data)
    : Object.fromEntries((data ?? []) as Iterable<[string, unknown]>);

/** The fake server of dev/, without a socket. */
export const createFakeApiNetwork = (): Network => {
  const handleRequest = createFakeApi();
  return {
    httpAdapter: async config => {
      const { status, body } = handleRequest({
        method: config.method!,
        path: config.url!,
        query: config.params ?? {},
        fields: readFields(config.data),
      });
      const response: AxiosResponse = {
        status,
        statusText: '',
        data: body,
        headers: {},
        config,
      };
      if (status >= 400) {
        throw new AxiosError(
          `Status ${status}`,
          undefined,
          config,
          null,
          response,
        );
      }
      return response;
    },
    openSocket: createIdleSocket,
  };
};
