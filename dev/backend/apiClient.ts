import createClient, { type Middleware } from "openapi-fetch";

import type { paths } from "@/api/types";

import { DEV_PASSWORD } from "../accounts";

const rejectFailures: Middleware = {
  async onResponse({ request, response }) {
    if (response.ok) return;
    throw new Error(
      `${request.method} ${request.url} answered ${response.status}: ${await response.text()}`,
    );
  },
};

export type SignedInClient = Awaited<ReturnType<typeof signIn>>;

/** Returns an API client for scripts and tests, whose calls reject on any failure status. */
export async function signIn(apiUrl: string, email: string, password = DEV_PASSWORD) {
  const client = createClient<paths>({ baseUrl: apiUrl });
  client.use(rejectFailures);
  const { data } = await client.POST("/auth/login", { body: { email, password } });
  const token = data!.token;
  client.use({
    onRequest: ({ request }) => request.headers.set("Authorization", `Bearer ${token}`),
  });
  return { ...client, token };
}
