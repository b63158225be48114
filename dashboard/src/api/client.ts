import { createApiClient, unwrapResult, type ApiResult } from "@/api/client";
import { hasErrorCode } from "@/api/errors";

import { useTokenStore } from "./tokenStore";

export const api = createApiClient({ baseUrl: import.meta.env.VITE_API_URL ?? location.origin });

api.use({
  onRequest({ request }) {
    const { token } = useTokenStore.getState();
    if (token) request.headers.set("Authorization", `Bearer ${token}`);
  },
});

/** Returns the body of a successful call or throws `ApiError`. An ended session signs out. */
export async function callApi<Data>(call: Promise<ApiResult<Data>>): Promise<Data> {
  try {
    return await unwrapResult(call);
  } catch (error) {
    if (hasErrorCode(error, "unauthorized", "account_deactivated")) {
      useTokenStore.setState({ token: null });
    }
    throw error;
  }
}

/** Request options that send a file's bytes, which the generated types describe as a string. */
export function buildFileBody(file: File) {
  return {
    body: "",
    bodySerializer: () => file,
    headers: { "Content-Type": "application/octet-stream" },
  };
}
