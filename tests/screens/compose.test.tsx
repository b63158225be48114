import { screen } from "@testing-library/react-native";

import { MEGABYTE } from "@/utils/formatNumber";

import {
  createPhone,
  enterText,
  fillFireForm,
  getControl,
  pressControls,
  renderApp,
  restartApp,
  setPhoneState,
  takePhotos,
} from "../support/renderApp";
import { createPhotoUri } from "../support/reportBuilders";
import { getReport, listReports } from "../support/server";
import { createFileUri } from "../support/testPhone";

async function openForm(type, state = {}) {
  const phone = await createPhone({ state });
  await renderApp(phone);
  await pressControls(type, "Use this fix");
  return phone;
}

async function submitAndGetReport(phone) {
  await pressControls("Review", "Submit");
  await screen.findByText("All sent");
  return getReport((await listReports(phone.account))[0].id);
}

test("a fire report takes five taps from Home, and the toast says Sent", async () => {
  await renderApp(await createPhone());

  await pressControls("Fire", "Use this fix", "Surface");
  await enterText("Estimated area", ".5");
  await pressControls("Review", "Submit");

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
});

test("a fire report carries the wind reading", async () => {
  const phone = await openForm("Fire");
  await fillFireForm();
  await screen.findByText(/m\/s$/);

  const { details } = await submitAndGetReport(phone);

  expect(details).toMatchObject({
    windSpeedMs: expect.any(Number),
    windDirDeg: expect.any(Number),
  });
});

test("a seizure reaches the server with its amounts, photo and document", async () => {
  const phone = await openForm("Seizure");
  phone.pickers.pickPdf = async () => ({ uri: createFileUri("%PDF-1.4\n"), name: "memo.pdf" });
  await pressControls("Timber", "Cubic metres", "One more", "Choose PDF");
  await enterText("Quantity", "୩.୪");
  await enterText("Estimated value", "1,85,000");
  await takePhotos(1);

  const { details, attachments } = await submitAndGetReport(phone);

  expect(details).toEqual({
    produceType: "timber",
    quantity: 3.4,
    unit: "cubic_metres",
    valueInr: 185000,
    accusedCount: 1,
  });
  expect(attachments.map(({ kind }) => kind).sort()).toEqual(["document", "photo"]);
});

test("a species can be free text", async () => {
  const phone = await openForm("Wildlife");
  await pressControls("Choose a species");
  await enterText("Search or type a name", "Small brown owl");
  await pressControls("Use what I typed", "Call");

  expect((await submitAndGetReport(phone)).details.species).toBe("Small brown owl");
});

test("a gallery photo without a position is tagged with the report's, after a warning", async () => {
  const phone = await openForm("Fire");
  phone.pickers.pickImages = async () => [{ uri: createPhotoUri(), exif: null }];
  await fillFireForm();

  await pressControls("Gallery", "Add anyway");

  const { lat, lng, attachments } = await submitAndGetReport(phone);
  expect(attachments).toMatchObject([
    { lat, lng, locationSource: "report", captureSource: "gallery" },
  ]);
});

test.each([
  [{ cameraPermission: "blocked" }, "Camera permission needed"],
  [{ freeBytes: 199 * MEGABYTE }, "This phone is almost full"],
])("with %j, Take photo is disabled and explained", async (state, expectedText) => {
  await openForm("Fire", state);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(getControl("Take photo")).toBeDisabled();
});

test("a draft reopens with its text and photo after the app is killed", async () => {
  const phone = await openForm("Fire");
  await enterText("Estimated area", "2,");
  await takePhotos(1);

  await restartApp(phone, "/reports");
  await pressControls("Edit");

  expect(screen.getByLabelText("Estimated area")).toHaveDisplayValue("2,");
  expect(getControl("Photo 1")).toBeOnTheScreen();
});

test("a failed local save says so and keeps the form", async () => {
  const phone = await openForm("Fire");
  await fillFireForm();
  await setPhoneState(phone, { freeBytes: 0 });

  await pressControls("Review", "Submit");

  expect(await screen.findByText(/^Could not save on this phone/)).toBeOnTheScreen();
  expect(screen.getByText("2.5 ha")).toBeOnTheScreen();
});
