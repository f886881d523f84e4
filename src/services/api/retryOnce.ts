import { isTransientError } from './apiError';

/** Repeats `sendRequest` after a transient failure. The request must be idempotent. */
export const retryOnce = async <Result>(
  sendRequest: () => Promise<Result>,
  shouldRetry: (error: unknown) => boolean = () => true,
): Promise<Result> => {
  try {
    return await sendRequest();
  } catch (error) {
    if (!isTransientError(error) || !shouldRetry(error)) {
      throw error;
    }
    return sendRequest();
  }
};
