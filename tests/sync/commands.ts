import { randomUUID } from "node:crypto";

import * as fc from "fast-check";

import { runBackgroundSync } from "@/bootstrap/runBackgroundSync";
import { DEFAULT_PHONE_STATE } from "@/dev/simulator/phoneState";
import { getErrorCode } from "@/domain/errors";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/utils/duration";

import { FAULTS } from "../support/inMemoryApi";
import { addPhoto, createDraft, VALID_VALUES } from "../support/reportBuilders";
import { signInAs } from "../support/serviceFixture";
import { expectSafeState } from "./invariants";

/** The failures that the app reports to the user, who then knows that nothing was submitted. */
const REPORTED_ERROR_CODES = ["save_failed", "storage_low"];

/** Runs `action` until it ends or the app is killed, and then makes sure that the app is running. */
async function runAction({ phone }, action) {
  let isFinished = false;
  let failure;
  action()
    .catch((error) => (failure = error))
    .finally(() => (isFinished = true));
  do await phone.waitUntilIdle();
  while (!isFinished && phone.isAppRunning());
  if (failure && !REPORTED_ERROR_CODES.includes(getErrorCode(failure))) throw failure;
  if (!phone.isAppRunning()) await phone.startApp();
}

function defineCommand(name, arbitraries, action) {
  return fc.tuple(...arbitraries).map((args) => ({
    check: () => true,
    toString: () => `${name}(${args.join(", ")})`,
    async run(model, system) {
      await runAction(system, async () => action({ model, ...system }, ...args));
      expectSafeState(model, system);
    },
  }));
}

/** A version counts as acknowledged only if Submit returns. */
async function submitVersion({ phone, model }, id) {
  const report = model.reports.get(id) ?? { versions: [], acknowledgedVersions: [] };
  model.reports.set(id, report);
  const notes = `${id} version ${report.versions.length}`;
  report.versions.push(notes);
  await phone.user.drafts.updateDraft(id, { values: { ...VALID_VALUES, notes } });
  await phone.user.submission.submitDraft(id);
  report.acknowledgedVersions.push(notes);
}

function pickReportId({ phone }, index) {
  const items = phone.user.outbox.store.getItems();
  return items[index % items.length]?.id;
}

const ALL_FAULTS = {
  ...FAULTS,
  none: (handleRequest) => handleRequest(),
  async slowResponse(handleRequest, clock) {
    const response = await handleRequest();
    await new Promise((resolve) => clock.startTimer(resolve, 10 * SECOND_MS));
    return response;
  },
};

const submit = defineCommand(
  "submit",
  [fc.constantFrom("fire", "wildlife"), fc.nat(2)],
  async (context, type, photoCount) => {
    await submitVersion(
      context,
      await createDraft(context.phone, { id: randomUUID(), type, photoCount }),
    );
  },
);

const queueFault = defineCommand(
  "queueFault",
  [fc.constantFrom(...Object.keys(ALL_FAULTS)), fc.constantFrom(1, 1, 2, 11)],
  ({ api, phone }, name, count) => {
    api.faults.push(
      ...Array(count).fill((handleRequest) => ALL_FAULTS[name](handleRequest, phone.clock)),
    );
  },
);

// A command that is listed twice is chosen twice as often.
export const COMMANDS = [
  submit,
  submit,
  queueFault,
  queueFault,
  defineCommand("edit", [fc.nat(9), fc.boolean()], async (context, index, replacesPhotos) => {
    const id = pickReportId(context, index);
    if (!id) return;
    if (replacesPhotos) {
      const { drafts, attachments } = context.phone.user;
      for (const photo of drafts.getDraft(id).attachments)
        await attachments.removeAttachment(id, photo.id);
      await addPhoto(context.phone, id);
    }
    await submitVersion(context, id);
  }),
  defineCommand("delete", [fc.nat(9)], async (context, index) => {
    const id = pickReportId(context, index);
    if (!id) return;
    const report = context.model.reports.get(id);
    const { mayBeAbsent } = report;
    report.mayBeAbsent = true;
    if (!(await context.phone.user.submission.deleteFailedReport(id)))
      report.mayBeAbsent = mayBeAbsent;
  }),
  defineCommand(
    "connect",
    [fc.constantFrom("none", "cellular", "wifi")],
    ({ phone }, connectionType) => phone.setState({ connectionType }),
  ),
  defineCommand("wait", [fc.constantFrom(20 * SECOND_MS, 3 * MINUTE_MS)], ({ phone }, durationMs) =>
    phone.advanceTime(durationMs),
  ),
  defineCommand(
    "jumpClock",
    [fc.constantFrom(-40 * DAY_MS, -2 * HOUR_MS, 0, 40 * DAY_MS)],
    ({ phone }, clockOffsetMs) => phone.setState({ clockOffsetMs }),
  ),
  defineCommand(
    "setFreeBytes",
    [fc.constantFrom(0, DEFAULT_PHONE_STATE.freeBytes, DEFAULT_PHONE_STATE.freeBytes)],
    ({ phone }, freeBytes) => phone.setState({ freeBytes }),
  ),
  defineCommand("crashAtStep", [fc.integer({ min: 1, max: 24 })], ({ phone }, stepCount) =>
    phone.scheduleCrash(stepCount),
  ),
  defineCommand("restart", [fc.boolean()], ({ phone, model }, wipesAsyncStorage) => {
    phone.killApp();
    if (wipesAsyncStorage) phone.wipeAsyncStorage();
    model.hasLostDrafts ||= wipesAsyncStorage;
  }),
  defineCommand("expireToken", [], ({ api }) => api.userIdsByToken.clear()),
  defineCommand(
    "signIn",
    [],
    ({ phone }) => phone.services.connectivity.isOnline() && signInAs(phone, "guard"),
  ),
  defineCommand("runBackgroundTask", [], ({ phone }) => void runBackgroundSync(phone.services)),
  defineCommand("backUpOrRestoreServer", [], ({ api, phone, model }) => {
    if (!model.backup) return (model.backup = structuredClone(api.reports));
    for (const [id, report] of model.reports) {
      report.predatesRestore = true;
      // A phone can send again only what it still holds.
      report.mayBeAbsent ||= !phone.user.outbox.getReportItem(id);
    }
    api.reports = model.backup;
    model.backup = null;
  }),
];
