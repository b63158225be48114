import { setNotificationHandler } from "expo-notifications";

import { AppRoot } from "@/bootstrap/AppRoot";
import { readAppConfig } from "@/bootstrap/config";
import { createServices } from "@/bootstrap/createServices";
import { registerBackgroundTask } from "@/bootstrap/registerBackgroundTask";
import { expoDevice, expoViews } from "@/device/expo";
import type { PushToken } from "@/device/types";

import { watchStubPushes } from "./simulator/stubPushes";

// The stub gateway cannot reach a phone, so its recorded pushes become local notifications.
const pushToken: PushToken = { token: `dev-${expoDevice.createUuid()}`, platform: "android" };
watchStubPushes(pushToken.token, expoDevice.push.show);
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowList: true,
    shouldShowBanner: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const push = { ...expoDevice.push, register: async () => pushToken };
const services = createServices({ ...expoDevice, push }, readAppConfig());
registerBackgroundTask(services);

export function Root() {
  return <AppRoot services={services} views={expoViews} />;
}
