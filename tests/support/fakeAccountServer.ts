import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import uuid from 'react-native-uuid';
import type {
  Account,
  Schemas,
  WatchedCard,
} from '../../src/services/api/types';
import type { Network } from '../../src/services/platform';
import { createWatchedCard } from '../../src/stores/watchlistStore';
import { createFakeApiNetwork } from './fakeApiNetwork';
import { createFakeVault } from './fakeVault';
import { CARD } from './vaultFixtures';

export const EMAIL = 'collector@example.com';
export const SIGN_IN_CODE = '123456';

const createUser = (email: string) => ({
  vault: createFakeVault(),
  watchedCards: [] as WatchedCard[],
  account: {
    id: uuid.v4(),
    email,
    createdAt: new Date().toISOString(),
    language: 'en',
    currency: 'USD',
    isPro: false,
    proExpiresAt: null,
  } as Account,
});

type User = ReturnType<typeof createUser>;

const createResponse = (
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
) => ({
  config,
  status,
  statusText: '',
  headers: {},
  data: JSON.stringify(data),
});

export const createErrorResponse = (
  config: InternalAxiosRequestConfig,
  status: number,
  code: Schemas['ErrorCode'],
) =>
  new AxiosError(
    code,
    undefined,
    config,
    null,
    createResponse(config, status, { code, message: code }),
  );

/** The fake server of dev/, with accounts, purchases and Vaults added. */
export const createFakeAccountServer = () => {
  const visitorNetwork = createFakeApiNetwork();
  const usersByEmail = new Map<string, User>();
  const usersByToken = new Map<string, User>();
  const deletedAccountIds = new Set<string>();
  /** Request lines, such as "PUT /vault", that get no response. */
  const droppedRoutes = new Set<string>();

  const getUser = (email = EMAIL): User => {
    const user = usersByEmail.get(email) ?? createUser(email);
    usersByEmail.set(email, user);
    return user;
  };

  const deleteUser = (user: User) => {
    usersByEmail.delete(user.account.email);
    deletedAccountIds.add(user.account.id);
    usersByToken.forEach(
      (tokenUser, token) => tokenUser === user && usersByToken.delete(token),
    );
  };

  const createRoutes = (
    config: InternalAxiosRequestConfig,
  ): Record<string, () => unknown> => {
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : {};
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const authenticate = () => {
      const user = usersByToken.get(token);
      if (!user) {
        throw createErrorResponse(config, 401, 'unauthorized');
      }
      return user;
    };
    return {
      'POST /auth/request-code': () => null,
      'POST /auth/verify': () => {
        if (body.code !== SIGN_IN_CODE) {
          throw createErrorResponse(config, 400, 'code_incorrect');
        }
        const newToken = uuid.v4();
        usersByToken.set(newToken, getUser(body.email));
        return {
          token: newToken,
          account: getUser(body.email).account,
          isPreviousAccountDeleted: deletedAccountIds.has(
            body.previousAccountId,
          ),
        };
      },
      'POST /auth/signout': () => usersByToken.delete(token),
      'GET /account': () => authenticate().account,
      'PATCH /account': () => Object.assign(authenticate().account, body),
      'DELETE /account': () => deleteUser(authenticate()),
      'POST /billing/receipts': () =>
        Object.assign(authenticate().account, {
          isPro: true,
          proExpiresAt: JSON.parse(body.receipt).expiresAt,
        }),
      'POST /cards/resolve': () => ({ ...CARD, ...body, id: 'resolved' }),
      'GET /vault': () =>
        authenticate().vault.getPage(config.params.cursor, config.params.limit),
      'PUT /vault': () => authenticate().vault.applyChanges(body),
      'POST /vault/refresh-prices': () => authenticate().vault.refreshPrices(),
      'POST /watchlist/refresh': () => ({ cards: authenticate().watchedCards }),
      [`PUT /watchlist/cards/${CARD.id}`]: () =>
        authenticate().watchedCards.push(createWatchedCard(CARD)),
    };
  };

  const httpAdapter: AxiosAdapter = async config => {
    const requestLine = `${config.method!.toUpperCase()} ${config.url}`;
    if (droppedRoutes.has(requestLine)) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const handleRequest = createRoutes(config)[requestLine];
    return handleRequest
      ? createResponse(config, 200, handleRequest())
      : (visitorNetwork.httpAdapter as AxiosAdapter)(config);
  };

  const network: Network = { ...visitorNetwork, httpAdapter };
  return { network, droppedRoutes, usersByEmail, usersByToken, getUser };
};
