import { useStore } from "zustand";

import { DAY_MS, HOUR_MS } from "@/utils/duration";
import { MEGABYTE } from "@/utils/formatNumber";

import {
  DEFAULT_PHONE_STATE,
  type PhoneState,
  type PhoneStore,
  tapNotification,
} from "../simulator/phoneState";

const PERMISSIONS = { Granted: "granted", "Not asked yet": "undetermined", Denied: "blocked" };

const SELECTS: { name: keyof PhoneState; label: string; values: Record<string, unknown> }[] = [
  {
    name: "connectionType",
    label: "Connection",
    values: { "Mobile data": "cellular", "Wi-Fi": "wifi", Offline: "none" },
  },
  { name: "isForeground", label: "App state", values: { Foreground: true, Background: false } },
  { name: "isLocationEnabled", label: "Location service", values: { On: true, Off: false } },
  { name: "hasFix", label: "GPS signal", values: { Fix: true, "No fix": false } },
  { name: "isLocationMocked", label: "Mock location", values: { Off: false, On: true } },
  {
    name: "locationPermission",
    label: "Location permission",
    values: { ...PERMISSIONS, Approximate: "approximate" },
  },
  { name: "cameraPermission", label: "Camera permission", values: PERMISSIONS },
  { name: "notificationPermission", label: "Notification permission", values: PERMISSIONS },
  {
    name: "freeBytes",
    label: "Free storage",
    values: { "8 GB": DEFAULT_PHONE_STATE.freeBytes, "150 MB": 150 * MEGABYTE, Full: 0 },
  },
  {
    name: "clockOffsetMs",
    label: "Clock",
    values: { Correct: 0, "1 hour ahead": HOUR_MS, "31 days ahead": 31 * DAY_MS },
  },
];

const NUMBER_INPUTS = [
  { name: "lat", label: "GPS latitude" },
  { name: "lng", label: "GPS longitude" },
  { name: "accuracyM", label: "GPS accuracy (m)" },
] as const;

export function ControlPanel({ phone }: { phone: PhoneStore }) {
  const state = useStore(phone);
  return (
    <details className="control-panel" open={window.innerWidth >= 800}>
      <summary>Phone controls</summary>
      {SELECTS.map(({ name, label, values }) => (
        <label key={name}>
          {label}
          <select
            name={name}
            value={Object.keys(values).find((key) => values[key] === state[name])}
            onChange={({ target }) => phone.setState({ [name]: values[target.value] })}
          >
            {Object.keys(values).map((key) => (
              <option key={key}>{key}</option>
            ))}
          </select>
        </label>
      ))}
      {NUMBER_INPUTS.map(({ name, label }) => (
        <label key={name}>
          {label}
          <input
            name={name}
            type="number"
            step="any"
            defaultValue={state[name]}
            onChange={({ target }) =>
              target.value && phone.setState({ [name]: target.valueAsNumber })
            }
          />
        </label>
      ))}
      <h2>Notifications</h2>
      <p>Pushes arrive here while the app state is Background. Click one to open it.</p>
      {state.notifications.map((notification) => (
        <button key={notification.alertId} onClick={() => tapNotification(phone, notification)}>
          <b>{notification.title}</b> {notification.body}
        </button>
      ))}
      <h2>Latest request to the system</h2>
      <p>{state.systemRequests.at(-1) ?? "None"}</p>
    </details>
  );
}
