import type { AxiosRequestConfig } from 'axios';
import type { paths } from './schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never;
}[keyof paths];

type BodyOption<Operation> = Operation extends {
  requestBody: { content: infer Content };
}
  ? {
      body: Content extends { 'application/json': infer Body }
        ? Body
        : FormData;
    }
  : { body?: never };

type ParameterOptions<Operation> = Operation extends {
  parameters: infer Parameters;
}
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type ResponseBody<Operation> = Operation extends {
  responses:
    { 200: { content: infer Content } } | { 201: { content: infer Content } };
}
  ? Content[keyof Content]
  : void;

export interface TransportOptions extends Pick<AxiosRequestConfig, 'signal'> {
  timeoutMs?: number;
  /** Replaces the session's token. */
  token?: string | null;
}

type Options<Operation> = TransportOptions &
  ParameterOptions<Operation> &
  BodyOption<Operation>;

/** A request function for one HTTP method. `options` is optional when none of its keys is required. */
export type RequestFunction<M extends Method> = <P extends PathWith<M>>(
  path: P,
  ...options: {} extends Options<paths[P][M]>
    ? [Options<paths[P][M]>?]
    : [Options<paths[P][M]>]
) => Promise<ResponseBody<paths[P][M]>>;
