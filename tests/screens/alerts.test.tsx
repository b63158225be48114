import { screen, waitFor } from "@testing-library/react-native";

import {
  createPhone,
  getControl,
  pressControls,
  renderApp,
  signInOnScreen,
} from "../support/renderApp";
import { createAccount, putReport } from "../support/server";

test("a fire alert reaches the open app without a push, and a tap opens the report", async () => {
  const phone = await createPhone({ role: "supervisor" });
  await renderApp(phone);
  await waitFor(() => expect(phone.user.alerts.store.getState().alerts).toBeDefined());

  await putReport(await createAccount());
  await pressControls("Fire reported in Sambalpur");

  expect(await screen.findByText("Crown fire")).toBeOnTheScreen();
});

test("the bell counts an alert until it is read", async () => {
  const account = await createAccount("supervisor");
  await putReport(await createAccount());
  await renderApp(await createPhone({ account }));

  await pressControls("Alerts, 1 unread", "Mark all as read", "Back");

  expect(getControl("Alerts")).toBeOnTheScreen();
});

test("a tap that launches the app opens the report", async () => {
  const { id } = await putReport(await createAccount());

  await renderApp(
    await createPhone({ role: "supervisor", state: { tappedNotification: { reportId: id } } }),
  );

  expect(await screen.findByText("Crown fire")).toBeOnTheScreen();
});

test("a tap while signed out opens the report after sign-in", async () => {
  const { id } = await putReport(await createAccount());
  await renderApp(
    await createPhone({ account: null, state: { tappedNotification: { reportId: id } } }),
  );

  await signInOnScreen(await createAccount("supervisor"));

  expect(await screen.findByText("Crown fire")).toBeOnTheScreen();
});

test("a satellite alert opens the map on its hotspots", async () => {
  const { map } = await renderApp(
    await createPhone({ state: { tappedNotification: { bbox: "83.9,21.2,84.2,21.6" } } }),
  );

  await waitFor(() =>
    expect(map.getLastMessage("moveCamera").command.bounds).toEqual({
      west: 83.9,
      south: 21.2,
      east: 84.2,
      north: 21.6,
    }),
  );
});

test("Home tells a supervisor that notifications are denied", async () => {
  await renderApp(
    await createPhone({ role: "supervisor", state: { notificationPermission: "blocked" } }),
  );

  expect(await screen.findByText("Notifications are off")).toBeOnTheScreen();
});

test("Settings mutes satellite alerts on the server", async () => {
  const phone = await createPhone();
  await renderApp(phone, "/settings");

  await pressControls("Satellite alerts");

  await waitFor(async () =>
    expect((await phone.account.client.GET("/me")).data.user.satelliteAlertsMuted).toBe(true),
  );
});
