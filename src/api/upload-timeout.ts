import {
  AxiosError,
  isAxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

/**
 * Makes the `timeout` of a multipart upload count from its last progress event. Android applies
 * XMLHttpRequest's timeout to the whole request, which fails a slow upload that is still sending.
 */
export function addUploadTimeout(adapter: AxiosAdapter): AxiosAdapter {
  return (config) =>
    config.data instanceof FormData ? sendUpload(adapter, config) : adapter(config);
}

async function sendUpload(
  adapter: AxiosAdapter,
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  let timer = setTimeout(abortUpload, config.timeout);
  config.signal?.addEventListener?.('abort', abortUpload);

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(abortUpload, config.timeout);
  }

  try {
    const { signal } = controller;
    return await adapter({ ...config, timeout: 0, signal, onUploadProgress: restartTimer });
  } catch (error) {
    if (controller.signal.aborted && !config.signal?.aborted) {
      const message = `Upload made no progress for ${config.timeout} ms`;
      throw new AxiosError(message, AxiosError.ETIMEDOUT, config);
    }
    // A retry is built from `error.config`, and needs the caller's `timeout` and `signal`.
    if (isAxiosError(error)) error.config = config;
    throw error;
  } finally {
    clearTimeout(timer);
    config.signal?.removeEventListener?.('abort', abortUpload);
  }
}
