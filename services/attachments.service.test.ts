import { addPhoto, createDraft, createPhotoUri } from "@/tests/support/reportBuilders";
import { createServiceFixture } from "@/tests/support/serviceFixture";
import { createFileUri } from "@/tests/support/testPhone";
import { MEGABYTE } from "@/utils/formatNumber";

async function createDraftFixture(options = {}, host = {}) {
  const { phone } = await createServiceFixture({ host });
  const id = await createDraft(phone, options);
  return { phone, id, getAttachments: () => phone.user.drafts.getDraft(id).attachments };
}

test.each([
  ["standard", 1600],
  ["high", 2560],
])("encodes a %s photo at %i px", async (photoQuality, expectedWidth) => {
  const encodeJpeg = jest.fn(async (uri) => uri);
  const { phone, id } = await createDraftFixture({}, { images: { encodeJpeg } });
  await phone.services.settings.updateSettings({ photoQuality });

  await addPhoto(phone, id);

  expect(encodeJpeg.mock.calls[0][1].getTargetSize({ width: 4000, height: 3000 }).width).toBe(
    expectedWidth,
  );
});

test("records the fix and the time of a camera photo", async () => {
  const { phone, id, getAttachments } = await createDraftFixture();

  await phone.user.attachments.addCameraImage(id, "photo", createPhotoUri(), {
    lat: 21.6,
    lng: 84.1,
  });

  expect(getAttachments()).toMatchObject([
    {
      lat: 21.6,
      lng: 84.1,
      locationSource: "gps",
      takenAt: new Date(phone.clock.getTime()).toISOString(),
    },
  ]);
});

test("records the EXIF position of a gallery photo", async () => {
  const { phone, id, getAttachments } = await createDraftFixture();

  await phone.user.attachments.addGalleryImages(id, [
    { uri: createPhotoUri(), exif: { GPSLatitude: 20.5, GPSLongitude: 85.5 } },
  ]);

  expect(getAttachments()).toMatchObject([{ lat: 20.5, lng: 85.5, locationSource: "exif" }]);
});

test("adds the photos that were picked while Android had killed the app", async () => {
  const { phone, id, getAttachments } = await createDraftFixture();
  phone.pickers.pickImages = () => new Promise(() => {});
  phone.pickers.getPendingImages = async () => [{ uri: createPhotoUri(), exif: null }];
  void phone.user.attachments.pickGalleryImages(id);
  await phone.waitUntilIdle();

  await phone.startApp();

  expect(getAttachments()).toHaveLength(1);
});

test("refuses a sixth photo of a fire", async () => {
  const { phone, id } = await createDraftFixture({ photoCount: 5 });

  await expect(addPhoto(phone, id)).rejects.toMatchObject({ code: "too_many_attachments" });
});

test("refuses a photo below 200 MB of free storage", async () => {
  const { phone, id } = await createDraftFixture();
  await phone.setState({ freeBytes: 199 * MEGABYTE });

  await expect(addPhoto(phone, id)).rejects.toMatchObject({ code: "storage_low" });
});

test.each([
  ["file_too_large", Buffer.alloc(15 * MEGABYTE + 1, "%PDF-")],
  ["file_not_pdf", "a renamed text file"],
])("refuses a document with %s and keeps no file", async (code, content) => {
  const { phone, id } = await createDraftFixture({ type: "seizure" });
  phone.pickers.pickPdf = async () => ({ uri: createFileUri(content), name: "memo.pdf" });

  await expect(phone.user.attachments.addPickedPdf(id)).rejects.toMatchObject({ code });
  expect(phone.listKeys("file:attachments")).toEqual([]);
});
