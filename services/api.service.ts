import {
  type ApiClient,
  type ApiResult,
  createApiClient,
  type Tagged,
  unwrapConditionalResult,
  unwrapResult,
} from "@/api/client";
import { ApiError, parseErrorResponse, throwNetworkError } from "@/api/errors";
import type { Device, Unsubscribe, UploadRequest } from "@/device/types";
import { SECOND_MS } from "@/utils/duration";

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const UPLOAD_IDLE_TIMEOUT_MS = 60 * SECOND_MS;
const MAX_TIMER_LATENESS_MS = 5 * SECOND_MS;

type SendRequest<Data> = (client: ApiClient) => Promise<ApiResult<Data>>;

interface CallOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

interface Dependencies {
  device: Device;
  apiUrl: string;
  getToken(): string | null;
  /** Receives the token that the failed request carried, which may no longer be the current one. */
  onError?(error: ApiError, token: string | null): void;
}

export type ApiService = ReturnType<typeof createApiService>;

/** Adds the token and a timeout to every request. Every failure is an `ApiError`. */
export function createApiService({ device, apiUrl, getToken, onError }: Dependencies) {
  function getHeaders(): Record<string, string> {
    const token = getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async function runRequest<Data>(
    { timeoutMs = REQUEST_TIMEOUT_MS, signal }: CallOptions,
    sendRequest: (signal: AbortSignal, restartTimeout: () => void) => Promise<Data>,
  ): Promise<Data> {
    const token = getToken();
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let cancelTimeout: Unsubscribe | undefined;
    function restartTimeout(): void {
      const dueAt = device.clock.getTime() + timeoutMs;
      cancelTimeout?.();
      cancelTimeout = device.clock.startTimer(() => {
        // A late timer means that the app was suspended, while the system may have kept uploading.
        if (device.clock.getTime() - dueAt > MAX_TIMER_LATENESS_MS) restartTimeout();
        else abortRequest();
      }, timeoutMs);
    }
    restartTimeout();
    signal?.addEventListener("abort", abortRequest);
    try {
      return await sendRequest(controller.signal, restartTimeout);
    } catch (error) {
      if (error instanceof ApiError) onError?.(error, token);
      throw error;
    } finally {
      cancelTimeout?.();
      signal?.removeEventListener("abort", abortRequest);
    }
  }

  function createClient(signal: AbortSignal): ApiClient {
    return createApiClient({
      baseUrl: apiUrl,
      headers: getHeaders(),
      fetch: (request) => device.fetch(request, { signal }),
    });
  }

  function call<Data>(sendRequest: SendRequest<Data>, options: CallOptions = {}): Promise<Data> {
    return runRequest(options, (signal) => unwrapResult(sendRequest(createClient(signal))));
  }

  function callConditionally<Data>(
    sendRequest: SendRequest<Data>,
    cached: Tagged<Data> | undefined,
    options: CallOptions = {},
  ): Promise<Tagged<Data>> {
    return runRequest(options, (signal) =>
      unwrapConditionalResult(sendRequest(createClient(signal)), cached),
    );
  }

  function uploadFile(
    localPath: string,
    apiPath: string,
    { mime, fields, onProgress }: Pick<UploadRequest, "mime" | "fields" | "onProgress">,
  ): Promise<unknown> {
    return runRequest({ timeoutMs: UPLOAD_IDLE_TIMEOUT_MS }, async (signal, restartTimeout) => {
      const request: UploadRequest = {
        url: apiUrl + apiPath,
        headers: getHeaders(),
        mime,
        fields,
        signal,
        onProgress(fraction) {
          restartTimeout();
          onProgress(fraction);
        },
      };
      const { status, json } = await device.files
        .upload(localPath, request)
        .then((response) => ({ status: response.status, json: JSON.parse(response.body) }))
        .catch(throwNetworkError);
      if (status >= 300) throw parseErrorResponse(status, json);
      return json;
    });
  }

  /** For a native module that makes the request itself, such as the image loader. */
  function getRemoteSource(apiPath: string) {
    return { uri: apiUrl + apiPath, headers: getHeaders() };
  }

  return { call, callConditionally, uploadFile, getRemoteSource };
}
