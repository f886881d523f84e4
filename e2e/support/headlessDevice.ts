import axios, { type AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/services/api/types';
import type { Device } from '../../src/services/platform';
import {
  createApiClient,
  createMemoryKeychain,
  createMemoryStorage,
  createSessionStore,
  createSyncStore,
  createVaultStore,
} from './appModules';
import { API_URL } from './environment';
import { receiveSignInCode } from './mail';
import { getLanguage } from './translation';

export const sendOverHttp = axios.getAdapter('http');

/** The app's own API client, Vault and sync in Node, without screens or background work. */
export const createHeadlessDevice = async (
  credentials: Schemas['SignIn'] | null,
  {
    httpAdapter = sendOverHttp as AxiosAdapter,
    storage = createMemoryStorage(),
  } = {},
) => {
  const device = { getTimeZone: () => 'UTC' } as Device;
  const session = createSessionStore({
    storage,
    device,
    keychain: createMemoryKeychain(),
  });
  session.setState({ deviceId: randomUUID(), ...credentials });
  const api = createApiClient({
    platform: {
      apiUrl: API_URL,
      device,
      network: { httpAdapter, openSocket: url => new WebSocket(url) },
    },
    getCredentials: session.getState,
    onTokenRejected: session.getState().expireSession,
    onReachabilityChange: () => {},
  });
  const vault = createVaultStore(storage);
  await vault.getState().openVault(credentials?.account.id ?? null);
  return {
    api,
    storage,
    vault,
    sync: createSyncStore({ api, session, vault }),
  };
};

export type HeadlessDevice = Awaited<ReturnType<typeof createHeadlessDevice>>;

export const createCredentials = async (email: string) => {
  const { api } = await createHeadlessDevice(null);
  const language = getLanguage();
  await api.post('/auth/request-code', { body: { email, language } });
  const code = await receiveSignInCode(email);
  return api.post('/auth/verify', {
    body: { email, code, language, currency: 'USD' },
  });
};

export const searchCards = async ({ api }: HeadlessDevice, query: string) =>
  (await api.get('/cards/search', { query: { q: query } })).results.map(
    ({ card }) => card,
  );
