import { DEV_ACCOUNTS } from "../../dev/accounts";
import { signIn } from "../../dev/backend/apiClient";
import { startBackend } from "../../dev/backend/startBackend";

export default async function startTestBackend() {
  globalThis.backend = await startBackend({ seed: "accounts" });
  const { apiUrl, stubUrl } = globalThis.backend;
  const { token } = await signIn(apiUrl, DEV_ACCOUNTS.admin.email);
  Object.assign(process.env, {
    TEST_API_URL: apiUrl,
    TEST_STUB_URL: stubUrl,
    TEST_ADMIN_TOKEN: token,
  });
}
