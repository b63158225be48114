import { Suspense, use } from "react";

import { AppRoot } from "@/bootstrap/AppRoot";
import { readAppConfig } from "@/bootstrap/config";
import { createServices } from "@/bootstrap/createServices";

import { createPhoneStore } from "../simulator/phoneState";
import { createBrowserDevice } from "./browserDevice";
import { ControlPanel } from "./ControlPanel";
import { FrameWebView } from "./FrameWebView";
import { SceneCamera } from "./SceneCamera";

const STATE_KEY = "phoneState";
const VIEWS = { Camera: SceneCamera, WebView: FrameWebView };

// A reload restarts the app but not the phone, which stays offline if it was.
const phone = createPhoneStore({
  ...JSON.parse(localStorage.getItem(STATE_KEY) ?? "{}"),
  languageCode: navigator.language.split("-")[0],
  isForeground: true,
  locationWatchCount: 0,
});
phone.subscribe((state) => localStorage.setItem(STATE_KEY, JSON.stringify(state)));

const servicesPromise = createBrowserDevice(phone).then((device) =>
  createServices(device, readAppConfig()),
);

function SimulatedApp() {
  return <AppRoot services={use(servicesPromise)} views={VIEWS} />;
}

export function Root() {
  return (
    <>
      <link rel="stylesheet" href="/preview.css" precedence="default" />
      <div className="phone">
        <Suspense>
          <SimulatedApp />
        </Suspense>
      </div>
      <ControlPanel phone={phone} />
    </>
  );
}
