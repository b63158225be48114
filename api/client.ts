import createClient, { type Client, type ClientOptions } from "openapi-fetch";

import { parseErrorResponse, throwNetworkError } from "./errors";
import type { AttachmentSize, paths } from "./types";

export type ApiClient = Client<paths>;

export interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export interface Tagged<Data> {
  data: Data;
  etag?: string;
}

const NO_CONTENT = 204;
const NOT_MODIFIED = 304;

export function createApiClient(options: ClientOptions): ApiClient {
  return createClient<paths>(options);
}

/** Returns the body of a successful call, and throws `ApiError` for every other outcome. */
export async function unwrapResult<Data>(
  call: ApiResult<Data> | Promise<ApiResult<Data>>,
): Promise<Data> {
  const { data, error, response } = await Promise.resolve(call).catch(throwNetworkError);
  if (data === undefined && response.status !== NO_CONTENT) {
    throw parseErrorResponse(response.status, error);
  }
  return data as Data;
}

/** Like `unwrapResult` for a request with `If-None-Match`: status 304 returns `cached`. */
export async function unwrapConditionalResult<Data>(
  call: Promise<ApiResult<Data>>,
  cached: Tagged<Data> | undefined,
): Promise<Tagged<Data>> {
  const result = await call.catch(throwNetworkError);
  if (cached && result.response.status === NOT_MODIFIED) return cached;
  return {
    data: await unwrapResult(result),
    etag: result.response.headers.get("ETag") ?? undefined,
  };
}

export function getAttachmentPath(
  reportId: string,
  attachmentId: string,
  size: AttachmentSize = "original",
): string {
  const path = `/reports/${reportId}/attachments/${attachmentId}`;
  return size === "original" ? path : `${path}?size=${size}`;
}
