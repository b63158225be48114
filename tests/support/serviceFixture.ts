import { getSyncState } from "@/domain/outbox";

import { createInMemoryApi } from "./inMemoryApi";
import { createTestPhone } from "./testPhone";

export async function signInAs(phone, email) {
  await phone.services.session.signIn({ email, password: "password" });
  await phone.waitUntilIdle();
}

/** The real services on a phone with a stopped clock, signed in to an in-memory API. */
export async function createServiceFixture({ state = {}, host = {}, routes = {} } = {}) {
  const api = createInMemoryApi();
  api.routes = routes;
  const phone = createTestPhone({
    apiUrl: "http://localhost",
    host: { fetch: api.fetch, ...host },
    state,
  });
  await phone.startApp();
  await signInAs(phone, "guard");
  return { api, phone, getState: (id) => getSyncState(phone.user.outbox.store.getState()[id]) };
}
