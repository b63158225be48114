import { createHash, randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import { createServices } from "@/bootstrap/createServices";
import { createSimulatedDevice } from "@/dev/simulator/createSimulatedDevice";
import { createPhoneStore } from "@/dev/simulator/phoneState";

import { createTestClock } from "./testClock";

const IDLE_TICK_COUNT = 4;

export function createFileUri(content) {
  return URL.createObjectURL(new Blob([content]));
}

/** A simulated phone whose app can be killed and started again on the same disk. */
export function createTestPhone({ apiUrl, host, state = {}, isClockRunning = false }) {
  const store = createPhoneStore(state);
  const clock = createTestClock({ isRunning: isClockRunning });
  const entries = new Map();
  let appProcess = { isAlive: false };
  let stepCount = 0;
  let crashStep = Infinity;

  /** Every write, request and reply is a step. A killed process takes no further one. */
  async function takeStep(owner) {
    if (owner.isAlive && ++stepCount >= crashStep) phone.killApp();
    if (!owner.isAlive) await new Promise(() => {});
  }

  function createDevice(owner) {
    return createSimulatedDevice(store, {
      computeSha256: async (bytes) =>
        new Uint8Array(createHash("sha256").update(bytes).digest()).buffer,
      createUuid: randomUUID,
      images: { encodeJpeg: async (uri) => uri },
      logError: (message) => phone.loggedErrors.push(message),
      pushToken: phone.pushToken,
      pickers: phone.pickers,
      ...host,
      clock: {
        getTime: clock.getTime,
        startTimer: (...args) => (owner.isAlive ? clock.startTimer(...args) : () => {}),
      },
      disk: {
        entries,
        async write(key, value) {
          await takeStep(owner);
          if (value === undefined) entries.delete(key);
          else entries.set(key, value);
        },
      },
      async fetch(request, init) {
        await takeStep(owner);
        return host.fetch(request, init).finally(() => takeStep(owner));
      },
    });
  }

  const phone = {
    store,
    clock,
    entries,
    services: null,
    loggedErrors: [],
    pushToken: `test-${randomUUID()}`,
    pickers: {
      pickImages: async () => [],
      getPendingImages: async () => [],
      pickPdf: async () => null,
    },

    get user() {
      return phone.services.userStore.getState().userServices;
    },
    isAppRunning: () => appProcess.isAlive,

    async startApp() {
      phone.killApp();
      appProcess = { isAlive: true };
      phone.services = createServices(createDevice(appProcess), {
        apiUrl,
        departmentName: "Test Forest Department",
      });
      await phone.services.loaded;
      await phone.waitUntilIdle();
    },

    killApp() {
      if (appProcess.isAlive) phone.services.stopServices();
      appProcess.isAlive = false;
      crashStep = Infinity;
      clock.cancelTimers();
    },

    scheduleCrash(remainingStepCount) {
      crashStep = stepCount + remainingStepCount;
    },

    /** Resolves once the app has taken no step for several turns of the event loop. */
    async waitUntilIdle() {
      for (let idleCount = 0; idleCount < IDLE_TICK_COUNT; idleCount++) {
        const previousStepCount = stepCount;
        await setImmediate();
        if (stepCount !== previousStepCount) idleCount = 0;
      }
    },

    async setState(changes) {
      store.setState(changes);
      await phone.waitUntilIdle();
    },

    advanceTime: (durationMs) => clock.advanceTime(durationMs, phone.waitUntilIdle),
    listKeys: (prefix) => [...entries.keys()].filter((key) => key.startsWith(prefix)),
    wipeAsyncStorage: () => phone.listKeys("keyValue:").forEach((key) => entries.delete(key)),
  };
  return phone;
}
