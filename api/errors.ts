import { z } from "zod";

import { type ErrorCode, errorCodeValues } from "./types";

/** `network_error` covers timeouts and every reply that is not the API's own JSON. */
export type ApiErrorCode = ErrorCode | "network_error";

interface ApiErrorDetails {
  status?: number;
  fields?: Record<string, string>;
  cause?: unknown;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Absent for `network_error`. */
  readonly status?: number;
  readonly fields?: Record<string, string>;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.name = "ApiError";
    this.code = code;
    this.status = details.status;
    this.fields = details.fields;
  }
}

const errorBodySchema = z.object({
  code: z.enum(errorCodeValues),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

export function parseErrorResponse(status: number, body: unknown): ApiError {
  const { data } = errorBodySchema.safeParse(body);
  return data
    ? new ApiError(data.code, data.message, { status, fields: data.fields })
    : new ApiError("network_error", `response with status ${status} is not from the API`);
}

export function throwNetworkError(cause: unknown): never {
  throw new ApiError("network_error", `request failed: ${String(cause)}`, { cause });
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
