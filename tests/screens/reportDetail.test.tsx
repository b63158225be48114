import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import {
  createPhone,
  enterText,
  getControl,
  pressControls,
  renderApp,
  setPhoneState,
} from "../support/renderApp";
import { createDraft } from "../support/reportBuilders";
import { changeStatus, createAccount, getReport, putReport } from "../support/server";
import { createFileUri } from "../support/testPhone";

async function openColleaguesReport(role, overrides = {}) {
  const { id } = await putReport(await createAccount(), overrides);
  const phone = await createPhone({ role });
  await renderApp(phone, `/report/${id}`);
  return { id, phone };
}

test("a supervisor moves a report from submitted to closed", async () => {
  const { id } = await openColleaguesReport("supervisor");

  await pressControls("Acknowledge", "Mark action taken", "Close report");
  await screen.findByText("Status changed: Closed");

  expect((await getReport(id)).statusEvents.map(({ to }) => to)).toEqual([
    "submitted",
    "acknowledged",
    "action_taken",
    "closed",
  ]);
});

test("the slower of two supervisors sees the new status", async () => {
  const { id } = await openColleaguesReport("supervisor");
  await screen.findByText("Waiting for your review");
  await changeStatus(id, "acknowledged");

  await pressControls("Acknowledge");

  expect(await screen.findByText(/^Another officer has already changed/)).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Mark action taken" })).toBeOnTheScreen();
});

test("a status change is disabled offline", async () => {
  const { phone } = await openColleaguesReport("supervisor");
  await screen.findByText("Waiting for your review");

  await setPhoneState(phone, { connectionType: "none" });

  expect(getControl("Acknowledge")).toBeDisabled();
});

test("an author has no status buttons", async () => {
  const phone = await createPhone();

  await renderApp(phone, `/report/${(await putReport(phone.account)).id}`);
  await screen.findByText("Waiting for review");

  expect(screen.queryByRole("button", { name: "Acknowledge" })).not.toBeOnTheScreen();
});

test("a field official cannot open a colleague's report", async () => {
  await openColleaguesReport("field");

  expect(await screen.findByText("Report not available")).toBeOnTheScreen();
});

test("counts the photos that have not arrived", async () => {
  await openColleaguesReport("supervisor", { attachmentIds: [randomUUID(), randomUUID()] });

  expect(await screen.findByText("0 of 2 photos received")).toBeOnTheScreen();
});

test("a comment written offline is sent when the signal returns", async () => {
  const { id, phone } = await openColleaguesReport("supervisor");
  await enterText("Comment", "Crew sent");
  await setPhoneState(phone, { connectionType: "none" });
  await pressControls("Send comment");
  await screen.findByText("Pending");

  await setPhoneState(phone, { connectionType: "cellular" });

  await waitFor(async () =>
    expect((await getReport(id)).comments).toMatchObject([{ text: "Crew sent" }]),
  );
});

test("a supervisor opens a PDF in the system viewer", async () => {
  const guard = await createPhone();
  const id = await createDraft(guard, { type: "seizure", photoCount: 1 });
  guard.pickers.pickPdf = async () => ({ uri: createFileUri("%PDF-1.4\n"), name: "memo.pdf" });
  await guard.user.attachments.addPickedPdf(id);
  await guard.user.submission.submitDraft(id);
  await guard.user.sync.sendAll();
  const phone = await createPhone({ role: "supervisor" });
  await renderApp(phone, `/report/${id}`);

  await pressControls("Document 1");

  await waitFor(() =>
    expect(phone.store.getState().systemRequests).toEqual([
      expect.stringMatching(/^open application\/pdf/),
    ]),
  );
});

test("an administrator narrows Review to one division", async () => {
  await putReport(await createAccount());
  await renderApp(await createPhone({ role: "admin" }), "/review");
  await screen.findAllByText(/^Sambalpur ·/);

  await pressControls("Filter", "Koraput", "Done");

  expect(await screen.findByText("Nothing to review")).toBeOnTheScreen();
});
