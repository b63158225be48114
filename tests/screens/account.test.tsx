import { screen } from "@testing-library/react-native";

import { DAY_MS } from "@/utils/duration";

import {
  createPhone,
  enterText,
  pressControls,
  renderApp,
  restartApp,
  setPhoneState,
  signInOnScreen,
} from "../support/renderApp";
import { submitReport } from "../support/reportBuilders";
import {
  createAccount,
  createTemporaryAccount,
  listReports,
  setAccountActive,
} from "../support/server";

async function openSignIn(state = {}) {
  const phone = await createPhone({ account: null, state });
  await renderApp(phone);
  return phone;
}

test("a wrong password shows Invalid credentials", async () => {
  await openSignIn();

  await signInOnScreen({ ...(await createAccount()), password: "wrong" });

  expect(await screen.findByText("Invalid credentials")).toBeOnTheScreen();
});

test("a deactivated account cannot sign in", async () => {
  const account = await createAccount();
  await setAccountActive(account, false);
  await openSignIn();

  await signInOnScreen(account);

  expect(await screen.findByText("Account deactivated")).toBeOnTheScreen();
});

test("a temporary password must be changed before Home opens", async () => {
  const account = await createTemporaryAccount();
  await openSignIn();
  await signInOnScreen(account);

  await enterText("Temporary password", account.password);
  await enterText("New password", "sal and mahua");
  await enterText("Repeat new password", "sal and mahua");
  await pressControls("Save password");

  expect(await screen.findByText("New report")).toBeOnTheScreen();
});

test("after 30 days offline the app asks for a sign-in", async () => {
  const phone = await createPhone({
    state: { connectionType: "none", clockOffsetMs: 31 * DAY_MS },
  });
  await phone.startApp();

  await renderApp(phone);

  expect(screen.getByText("This phone has been offline for over 30 days")).toBeOnTheScreen();
});

test("deactivation stops the queue, says so and keeps the report", async () => {
  const phone = await createPhone({ state: { connectionType: "none" } });
  await submitReport(phone);
  await setAccountActive(phone.account, false);
  await renderApp(phone, "/reports");

  await setPhoneState(phone, { connectionType: "cellular" });

  expect(await screen.findByText(/Contact your division office/)).toBeOnTheScreen();
  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  expect(await listReports(phone.account)).toEqual([]);
});

test("signing in again after expiry sends the waiting report", async () => {
  const phone = await createPhone({ state: { connectionType: "none" } });
  await submitReport(phone);
  phone.entries.set(`secure:token.${phone.account.id}`, "expired-token");
  await phone.startApp();
  await renderApp(phone);
  await setPhoneState(phone, { connectionType: "cellular" });

  await pressControls("Sign in again");
  await signInOnScreen(phone.account);

  expect(await screen.findByText("All sent")).toBeOnTheScreen();
});

test("another person can sign in over a deactivated account", async () => {
  const phone = await createPhone();
  await setAccountActive(phone.account, false);
  await submitReport(phone);
  await renderApp(phone);

  await pressControls("Go to sign-in");
  await signInOnScreen(await createAccount());

  expect(await screen.findByText("All sent")).toBeOnTheScreen();
});

test("signing out returns to Sign-in", async () => {
  await renderApp(await createPhone(), "/settings");

  await pressControls("Sign out", "Yes, sign out");

  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
});

test("the language chosen on Sign-in survives a restart", async () => {
  const phone = await openSignIn();

  await pressControls("Language", "ଓଡ଼ିଆ");
  await restartApp(phone);

  expect(screen.getByLabelText("ଇମେଲ")).toBeOnTheScreen();
});
