import { randomUUID } from "node:crypto";

import { DEFAULT_FORM_VALUES } from "@/domain/reportForm";

import { createFileUri } from "./testPhone";

export const LOCATION = {
  lat: 21.51,
  lng: 83.95,
  accuracyM: 8,
  lowAccuracy: false,
  locationEdited: false,
  locationMocked: false,
};

/** Valid for every report type. */
export const VALID_VALUES = {
  ...DEFAULT_FORM_VALUES,
  areaHa: "2.5",
  fireType: "surface",
  species: "Tiger",
  signs: ["tracks"],
  produceType: "timber",
  quantity: "3",
  unit: "pieces",
};

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

/** Each photo has different bytes. */
export function createPhotoUri(byteCount = 36) {
  return createFileUri(Buffer.concat([JPEG_SIGNATURE, Buffer.alloc(byteCount, randomUUID())]));
}

export function addPhoto(phone, draftId, uri = createPhotoUri()) {
  return phone.user.attachments.addCameraImage(draftId, "photo", uri, null);
}

export async function createDraft(
  phone,
  { id = randomUUID(), type = "fire", photoCount = 0, values = {} } = {},
) {
  const { drafts } = phone.user;
  await drafts.createDraft(id, type, LOCATION);
  await drafts.updateDraft(id, { values: { ...VALID_VALUES, ...values } });
  for (let index = 0; index < photoCount; index++) await addPhoto(phone, id);
  return id;
}

export async function submitReport(phone, options = {}) {
  const id = await createDraft(phone, options);
  await phone.user.submission.submitDraft(id);
  await phone.waitUntilIdle();
  return id;
}

export async function submitEdit(phone, id, values) {
  await phone.user.drafts.updateDraft(id, { values: { ...VALID_VALUES, ...values } });
  const outcome = await phone.user.submission.submitDraft(id);
  await phone.waitUntilIdle();
  return outcome;
}
