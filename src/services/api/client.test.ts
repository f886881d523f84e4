import { AxiosError, type AxiosAdapter } from 'axios';
import { createErrorResponse } from '../../../tests/support/fakeAccountServer';
import {
  createIdleSocket,
  createMemoryPlatform,
} from '../../../tests/support/memoryPlatform';
import { createStores } from '../../stores/createStores';
import { retryOnce } from './retryOnce';

const createDevice = (httpAdapter: AxiosAdapter) =>
  createStores(
    createMemoryPlatform({
      network: { httpAdapter, openSocket: createIdleSocket },
    }).platform,
  );

const echoRequest: AxiosAdapter = async config => ({
  config,
  status: 200,
  statusText: '',
  headers: {},
  data: {
    url: config.url,
    headers: { ...config.headers },
    timeout: config.timeout,
  },
});

it('sends the device id, the time zone and the token, with an 8 s timeout', async () => {
  const { api, session } = createDevice(echoRequest);
  session.setState({ deviceId: 'device', token: 'secret' });
  expect(await api.get('/quota')).toMatchObject({
    timeout: 8000,
    headers: {
      'X-Device-Id': 'device',
      'X-Time-Zone': 'UTC',
      Authorization: 'Bearer secret',
    },
  });
});

it('escapes path parameters', async () => {
  const { api } = createDevice(echoRequest);
  expect(
    await api.get('/cards/{id}/price', { path: { id: 'a/b?c' } }),
  ).toMatchObject({ url: '/cards/a%2Fb%3Fc/price' });
});

it("rejects with the server's error code", async () => {
  const { api } = createDevice(config =>
    Promise.reject(createErrorResponse(config, 429, 'rate_limited')),
  );
  await expect(api.get('/quota')).rejects.toMatchObject({
    code: 'rate_limited',
    isTransient: false,
  });
});

it('counts a timeout as being offline', async () => {
  const { api, connectivity } = createDevice(config =>
    Promise.reject(new AxiosError('', AxiosError.ETIMEDOUT, config)),
  );
  await expect(api.get('/quota')).rejects.toMatchObject({ code: 'timeout' });
  expect(connectivity.getState().isOnline).toBe(false);
});

it.each([
  [503, 'service_unavailable', 2],
  [422, 'invalid_request', 1],
] as const)(
  'retryOnce after a %i (%s) makes %i attempts',
  async (status, code, expectedCount) => {
    let attemptCount = 0;
    const { api } = createDevice(async config => {
      attemptCount++;
      throw createErrorResponse(config, status, code);
    });
    await expect(retryOnce(() => api.get('/quota'))).rejects.toMatchObject({
      code,
    });
    expect(attemptCount).toBe(expectedCount);
  },
);
