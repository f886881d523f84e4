import { isTransientError } from './apiError';

/** Repeats `sendRequest` after a transient failure. The request must be idempotent. */
export const retryOnce = async <Result>(
  sendRequest: () => Promise<Result>,
): Promise<Result> => {
  try {
    return await sendRequest();
  } catch (error) {
    if (!isTransientError(error)) {
      throw error;
    }
    return sendRequest();
  }
};
