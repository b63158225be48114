import * as fc from "fast-check";

import { DEFAULT_PHONE_STATE } from "@/dev/simulator/phoneState";

import { createServiceFixture, signInAs } from "../support/serviceFixture";
import { COMMANDS } from "./commands";
import { expectDeliveredState } from "./invariants";

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 150);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_SEQUENCE_MS = 2000;

async function endFaults({ api, phone }) {
  phone.killApp();
  api.faults = [];
  await phone.setState({ connectionType: "wifi", freeBytes: DEFAULT_PHONE_STATE.freeBytes });
  await phone.startApp();
  await signInAs(phone, "guard");
  // Only a report that the API has refused needs its author to press Retry.
  for (const { id, syncError } of phone.user.outbox.store.getItems()) {
    if (syncError?.code === "validation_failed") await phone.user.submission.retryItem(id);
  }
  await phone.waitUntilIdle();
}

test(
  "no sequence of faults loses or duplicates a report, or marks it synced early",
  async () => {
    const property = fc.asyncProperty(
      fc.commands(COMMANDS, { maxCommands: 40, size: "max" }),
      async (commands) => {
        const model = { reports: new Map(), backup: null, hasLostDrafts: false };
        const system = await createServiceFixture();

        await fc.asyncModelRun(() => ({ model, real: system }), commands);
        await endFaults(system);

        expectDeliveredState(model, system);
        system.phone.killApp();
      },
    );

    await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED });
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
