import type { Browser, BrowserContextOptions, Route } from "@playwright/test";

import { createI18n } from "../../bootstrap/i18n";
import { DEV_PASSWORD } from "../accounts";

const BUNDLE_TIMEOUT_MS = 300_000;

export type PreviewDriver = Awaited<ReturnType<typeof openPreview>>;

/** Opens the preview on a new simulated phone, and drives it by the labels that its user sees. */
export async function openPreview(
  browser: Browser,
  appUrl: string,
  options: BrowserContextOptions,
) {
  const context = await browser.newContext({
    timezoneId: "Asia/Kolkata",
    reducedMotion: "reduce",
    ...options,
  });
  const page = await context.newPage();
  const t = createI18n().getFixedT(options.locale ?? "en");
  await page.addInitScript(`addEventListener("DOMContentLoaded", () =>
    document.head.insertAdjacentHTML("beforeend", "<style>.control-panel { display: none }</style>"))`);
  await page.goto(appUrl, { timeout: BUNDLE_TIMEOUT_MS });

  /** Hidden screens stay mounted, and a dialog comes last in the document. */
  function findControl(label: string) {
    const roles = ["button", "tab", "radio", "checkbox", "switch"] as const;
    return roles
      .map((role) =>
        page
          .getByRole(role, { name: label, exact: true })
          .or(page.getByRole(role).filter({ has: page.getByText(label, { exact: true }) })),
      )
      .reduce((first, second) => first.or(second))
      .last();
  }

  async function tapControls(...labels: string[]): Promise<void> {
    for (const label of labels) await findControl(label).click();
  }

  async function fillField(label: string, text: string): Promise<void> {
    await page.getByRole("textbox", { name: label, exact: true }).fill(text);
  }

  async function waitForText(text: string | RegExp): Promise<void> {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Sets an input of the control panel: a select by its option's label, or a number. */
  async function setPhoneControl(name: string, value: string | number): Promise<void> {
    await page.locator(`.control-panel [name=${name}]`).evaluate((control, text) => {
      // React ignores a change that does not go through the prototype's setter.
      Reflect.set(Object.getPrototypeOf(control), "value", text, control);
      control.dispatchEvent(new Event("change", { bubbles: true }));
    }, String(value));
  }

  async function signIn(email: string, password = DEV_PASSWORD): Promise<void> {
    await fillField(t("signIn.email"), email);
    await fillField(t("signIn.password"), password);
    await tapControls(t("signIn.submit"));
  }

  /** Intercepts the API requests whose path matches `pattern`. */
  async function interceptApi(pattern: RegExp, handleRoute: (route: Route) => unknown) {
    await page.route((url) => url.origin !== appUrl && pattern.test(url.pathname), handleRoute);
  }

  return {
    page,
    t,
    findControl,
    tapControls,
    fillField,
    waitForText,
    setPhoneControl,
    signIn,
    interceptApi,
  };
}
