import axios, { isAxiosError, isCancel } from 'axios';
import type { PlatformServices } from '../platform';
import { toApiError } from './apiError';
import type { Method, RequestFunction, TransportOptions } from './operations';

const DEFAULT_TIMEOUT_MS = 8000;

interface ClientOptions {
  platform: Pick<PlatformServices, 'apiUrl' | 'network' | 'device'>;
  getCredentials(): { deviceId: string; token: string | null };
  onTokenRejected(token: string): void;
  onReachabilityChange(isReachable: boolean): void;
}

interface RequestOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

const fillPathTemplate = (
  template: string,
  parameters: RequestOptions['path'] = {},
) =>
  template.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(parameters[name]),
  );

export const createApiClient = ({
  platform,
  getCredentials,
  onTokenRejected,
  onReachabilityChange,
}: ClientOptions) => {
  const http = axios.create({
    baseURL: platform.apiUrl,
    adapter: platform.network.httpAdapter,
    transitional: { clarifyTimeoutError: true },
  });

  const getHeaders = (token: string | null): Record<string, string> => ({
    'X-Device-Id': getCredentials().deviceId,
    'X-Time-Zone': platform.device.getTimeZone(),
    ...(token && { Authorization: `Bearer ${token}` }),
  });

  // A response to a request older than the last failure says nothing about the connection now.
  let failureCount = 0;
  const reportOutcome = (isReachable: boolean, initialFailureCount: number) => {
    if (!isReachable) {
      failureCount++;
      onReachabilityChange(false);
    } else if (failureCount === initialFailureCount) {
      onReachabilityChange(true);
    }
  };

  const sendRequest = async (
    method: Method,
    template: string,
    {
      path,
      query,
      body,
      timeoutMs = DEFAULT_TIMEOUT_MS,
      token = getCredentials().token,
      ...config
    }: RequestOptions = {},
  ) => {
    const initialFailureCount = failureCount;
    try {
      const response = await http.request({
        ...config,
        method,
        url: fillPathTemplate(template, path),
        params: query,
        data: body,
        headers: getHeaders(token),
        timeout: timeoutMs,
      });
      reportOutcome(true, initialFailureCount);
      return response.data;
    } catch (error) {
      if (!isAxiosError(error) || isCancel(error)) {
        throw error;
      }
      const apiError = toApiError(error);
      reportOutcome(!apiError.isConnectionFailure, initialFailureCount);
      if (apiError.code === 'unauthorized' && token) {
        onTokenRejected(token);
      }
      throw apiError;
    }
  };

  const bindMethod = <M extends Method>(method: M) =>
    ((template: string, options?: RequestOptions) =>
      sendRequest(method, template, options)) as RequestFunction<M>;

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    /** `imageUrl` is a path from a response, such as `/media/<id>`. */
    getImageSource: (imageUrl: string) => ({
      uri: platform.apiUrl + imageUrl,
      headers: getHeaders(getCredentials().token),
    }),
  };
};

export type ApiClient = ReturnType<typeof createApiClient>;
