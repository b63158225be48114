import { screen, waitFor } from "@testing-library/react-native";

import { DAY_MS, MINUTE_MS } from "@/utils/duration";

import {
  createPhone,
  enterText,
  pressControls,
  renderApp,
  setPhoneState,
} from "../support/renderApp";
import { createDraft, submitReport } from "../support/reportBuilders";
import { changeStatus, createAccount, getReport, putReport } from "../support/server";

const OFFLINE = { state: { connectionType: "none" } };

test.each([
  ["Wildlife", "Tiger", "Surface fire"],
  ["Submitted", "Surface fire", "Tiger"],
])("the filter %s keeps %s and hides %s", async (filter, keptTitle, hiddenTitle) => {
  const phone = await createPhone(OFFLINE);
  await submitReport(phone);
  await createDraft(phone, { type: "wildlife" });
  await renderApp(phone, "/reports");

  await pressControls(filter);

  expect(screen.getByText(keptTitle)).toBeOnTheScreen();
  expect(screen.queryByText(hiddenTitle)).not.toBeOnTheScreen();
});

test("a new phone shows the author's history offline", async () => {
  const account = await createAccount();
  await changeStatus((await putReport(account)).id, "acknowledged");
  const phone = await createPhone({ account });
  await waitFor(() => expect(phone.listKeys("keyValue:").join()).toContain("authorId"));
  await phone.setState({ connectionType: "none" });
  await phone.startApp();

  await renderApp(phone, "/reports");

  expect(await screen.findByRole("button", { name: "Crown fire" })).toHaveTextContent(
    /Acknowledged/,
  );
});

test("a draft is deleted after a question", async () => {
  const phone = await createPhone();
  await createDraft(phone);
  await renderApp(phone, "/reports");

  await pressControls("Delete draft", "Delete");

  expect(await screen.findByText("No reports yet")).toBeOnTheScreen();
});

test("a pending report can be edited", async () => {
  const phone = await createPhone(OFFLINE);
  const id = await submitReport(phone);
  await renderApp(phone, "/reports");

  await pressControls("Pending", "Edit");
  await enterText("Estimated area", "9");
  await pressControls("Review", "Submit");
  await screen.findByText("Saved — will sync");
  await setPhoneState(phone, { connectionType: "wifi" });
  await screen.findByText("All sent");

  expect((await getReport(id)).details.areaHa).toBe(9);
});

test("Continue without this file finishes the report and tells the reviewer", async () => {
  const phone = await createPhone(OFFLINE);
  const id = await submitReport(phone, { photoCount: 2 });
  phone.entries.delete(phone.listKeys("file:attachments")[0]);
  await renderApp(phone, "/reports");
  await setPhoneState(phone, { connectionType: "wifi" });

  await pressControls("Continue without this file", "Leave it out");
  await screen.findByText("Synced");

  expect(await getReport(id)).toMatchObject({
    receivedAttachmentCount: 1,
    comments: [{ text: "File 1 of 2 could not be sent from the phone." }],
  });
});

test("Home offers to share an unsent fire with its coordinates", async () => {
  const phone = await createPhone(OFFLINE);
  await submitReport(phone);
  await renderApp(phone);

  await pressControls("Share by SMS");

  expect(phone.store.getState().systemRequests).toEqual([
    expect.stringContaining("Surface fire, Active, 2.5 ha\nLocation: 21.51000, 83.95000"),
  ]);
});

test("Send now overrides Wi-Fi only", async () => {
  const phone = await createPhone();
  await renderApp(phone, "/settings");
  await pressControls("Sync on Wi-Fi only", "Home");
  await submitReport(phone, { photoCount: 1 });

  await pressControls("Send now");

  expect(await screen.findByText("All sent")).toBeOnTheScreen();
});

test("a phone whose clock is 11 minutes slow gets the clock flag", async () => {
  const phone = await createPhone({ state: { clockOffsetMs: -11 * MINUTE_MS } });

  await renderApp(phone, `/report/${await submitReport(phone)}`);

  expect(await screen.findByText("Phone clock was wrong")).toBeOnTheScreen();
});

test("a report held offline for three days gets no clock flag", async () => {
  const phone = await createPhone({
    state: { connectionType: "none", clockOffsetMs: -3 * DAY_MS },
  });
  const id = await submitReport(phone);

  await phone.setState({ connectionType: "cellular", clockOffsetMs: 0 });

  await waitFor(async () => expect((await getReport(id)).clockSkew).toBe(false));
});
