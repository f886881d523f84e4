import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import { toIsoDate } from '../../src/portfolio/dates';
import type { Scan, Schemas } from '../../src/services/api/types';
import type { Network } from '../../src/services/platform';
import {
  createErrorResponse,
  createFakeAccountServer,
} from './fakeAccountServer';
import { createScan } from './scanFixtures';

type Fault =
  | 'timeout'
  | { status: number; code: Schemas['ErrorCode']; retryAfterSeconds?: number };

interface Upload {
  path: string;
  fields: Record<string, unknown>;
}

const createFaultError = (config: InternalAxiosRequestConfig, fault: Fault) => {
  if (fault === 'timeout') {
    return new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);
  }
  const error = createErrorResponse(config, fault.status, fault.code);
  error.response!.headers = { 'retry-after': fault.retryAfterSeconds };
  return error;
};

/** The fake account server, with a quota and with scan results and faults that a test scripts. */
export const createFakeScanServer = () => {
  const accountServer = createFakeAccountServer();
  const state = {
    limit: 200,
    uploadDurationMs: 0,
    /** Each of the next uploads takes one of these and fails with it. */
    faults: [] as Fault[],
    /** The fields of the next scans. */
    result: {} as Partial<Scan>,
    /** The responses of other GET routes, by path. */
    responses: new Map<string, object>(),
    /** Every attempt, including the failed ones. */
    uploads: [] as Upload[],
  };
  const scanIds = new Set<string>();
  const getQuota = () => ({
    date: toIsoDate(Date.now()),
    used: scanIds.size,
    limit: state.limit,
  });

  const handleUpload = (config: InternalAxiosRequestConfig): Scan => {
    const fields = Object.fromEntries<string>(config.data);
    const id = fields.id ?? config.url!.split('/')[2];
    state.uploads.push({ path: config.url!, fields });
    const fault = state.faults.shift();
    if (fault) {
      throw createFaultError(config, fault);
    }
    if (!scanIds.has(id) && scanIds.size >= state.limit) {
      throw createErrorResponse(config, 429, 'quota_exhausted');
    }
    scanIds.add(id);
    return createScan({
      id,
      quota: getQuota(),
      backImageUrl: fields.back ? '/media/back' : null,
      ...state.result,
    });
  };

  const httpAdapter: AxiosAdapter = async config => {
    const respond = (data: object) => ({
      config,
      data,
      status: 200,
      statusText: '',
      headers: {},
    });
    if (config.method === 'post' && config.url!.startsWith('/scans')) {
      if (state.uploadDurationMs > 0) {
        await new Promise<void>(resolve =>
          setTimeout(resolve, state.uploadDurationMs),
        );
      }
      return respond(handleUpload(config));
    }
    const data =
      config.url === '/quota' ? getQuota() : state.responses.get(config.url!);
    return data
      ? respond(data)
      : (accountServer.network.httpAdapter as AxiosAdapter)(config);
  };

  const network: Network = { ...accountServer.network, httpAdapter };
  return Object.assign(state, accountServer, { network });
};
