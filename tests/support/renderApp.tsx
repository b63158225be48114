import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { AppProviders } from "@/bootstrap/AppProviders";

import { API_URL, createAccount } from "./server";
import { createTestPhone } from "./testPhone";
import { createTestViews } from "./testViews";

const phones = [];

afterEach(() => phones.splice(0).forEach((phone) => phone.killApp()));

/** A running app without a screen yet, signed in to the real server unless `account` is null. */
export async function createPhone({ role = "field", account, state = {} } = {}) {
  const phone = createTestPhone({ apiUrl: API_URL, host: { fetch }, isClockRunning: true });
  phones.push(phone);
  phone.account = account === undefined ? await createAccount(role) : account;
  await phone.startApp();
  if (phone.account)
    await phone.services.session.signIn({
      email: phone.account.email,
      password: phone.account.password,
    });
  await phone.setState(state);
  return phone;
}

export async function renderApp(phone, initialUrl = "/") {
  const { views, map } = createTestViews();
  const { services } = phone;
  renderRouter("./app", {
    initialUrl,
    wrapper: (props) => <AppProviders services={services} views={views} {...props} />,
  });
  // renderRouter installs fake timers, under which no HTTP request completes.
  jest.useRealTimers();
  await screen.findAllByRole("button");
  return { map };
}

export async function restartApp(phone, initialUrl = "/") {
  await phone.waitUntilIdle();
  screen.unmount();
  await phone.startApp();
  return renderApp(phone, initialUrl);
}

export function setPhoneState(phone, changes) {
  return act(() => phone.setState(changes));
}

export function advanceTime(phone, durationMs) {
  return act(() => phone.advanceTime(durationMs));
}

/** A dialog or a sheet comes after the screen that it covers. */
export function getControl(name) {
  return screen.getAllByRole(/^(button|tab|radio|checkbox|switch)$/, { name }).at(-1);
}

export async function pressControls(...names) {
  for (const name of names) {
    await waitFor(() => expect(getControl(name)).toBeEnabled());
    await userEvent.press(getControl(name));
  }
}

export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function fillFireForm() {
  await enterText("Estimated area", "2.5");
  await pressControls("Surface");
}

export async function takePhotos(count) {
  await pressControls("Take photo");
  for (let number = 1; number <= count; number++) {
    await pressControls("Shutter");
    await screen.findByText(new RegExp(`^${number} of \\d+ photos$`));
  }
  await pressControls("Done");
}

export async function signInOnScreen({ email, password }) {
  await enterText("Email", email);
  await enterText("Password", password);
  await pressControls("Sign in");
}
