import { expect } from "@playwright/test";

import { chooseOption } from "./dashboardActions";
import { createUser, test } from "./fixtures";

test("names who created an account", async ({ page, openPage, clients }) => {
  const { email } = await createUser(clients.admin, "field");

  await openPage("audit");

  await expect(page.getByRole("row", { name: email })).toContainText(
    /Account created.*Anil Mohanty/,
  );
});

test("filters by event", async ({ page, openPage }) => {
  await openPage("audit");

  await chooseOption(page.getByRole("main"), "Event", "State boundary imported");

  await expect(page.getByRole("row")).toHaveText([
    /Event/,
    /State boundary imported.*Command line/,
  ]);
});
