import { randomUUID } from "node:crypto";

import { DEV_ACCOUNTS, DEV_DIVISION_NAME } from "../../accounts";
import { signIn, type SignedInClient } from "../apiClient";
import type { RunCli } from "../serverProcess";
import { waitUntil } from "../waitUntil";
import { createAccount } from "./accounts";
import { fileReport } from "./fileReport";
import { planReports, type PlannedReport } from "./reportPlan";
import { buildStaffCsv, EXTRA_AUTHORS } from "./staff";

const ACTION_COMMENTS = {
  fire: "The squad reached the spot and cut a fire line.",
  seizure: "Produce moved to the range depot and the case registered.",
  wildlife: "The patrol team checked the area and spoke to the villagers.",
};
const REJECTION_COMMENT = "Duplicate of a report from the neighbouring beat.";
const AUTHOR_COMMENT = "Visited again this morning. Nothing further to report.";
const VERIFIED_HOTSPOT_INTERVAL = 6;

async function importStaff(admin: SignedInClient) {
  const { data: divisions } = await admin.GET("/divisions");
  const { data: userImport } = await admin.POST("/user-imports", {
    body: buildStaffCsv(divisions!.items.map((division) => division.name)),
    bodySerializer: (csv) => csv,
    headers: { "Content-Type": "application/octet-stream" },
  });
  const params = { path: { id: userImport!.id } };
  await admin.POST("/user-imports/{id}/start", { params });
  await waitUntil("the staff import is completed", async () => {
    const { data: progress } = await admin.GET("/user-imports/{id}", { params });
    return progress!.state === "completed";
  });
  await admin.POST("/user-imports/{id}/passwords", { params, parseAs: "text" });
}

async function reviewReport(reviewer: SignedInClient, id: string, report: PlannedReport) {
  const comments: Record<string, string> = {
    action_taken: ACTION_COMMENTS[report.template.type],
    rejected: REJECTION_COMMENT,
  };
  for (const to of report.transitions) {
    await reviewer.POST("/reports/{id}/status", {
      params: { path: { id } },
      body: { to, comment: comments[to] },
    });
  }
}

async function seedReports(apiUrl: string, admin: SignedInClient) {
  const supervisor = await signIn(apiUrl, DEV_ACCOUNTS.supervisor.email);
  const authorsByEmail = new Map<string, SignedInClient>();
  for (const report of planReports()) {
    const author =
      authorsByEmail.get(report.authorEmail) ?? (await signIn(apiUrl, report.authorEmail));
    authorsByEmail.set(report.authorEmail, author);

    const id = await fileReport(author, report);
    const params = { path: { id } };
    const { data: storedReport } = await author.GET("/reports/{id}", { params });
    await reviewReport(
      storedReport!.divisionName === DEV_DIVISION_NAME ? supervisor : admin,
      id,
      report,
    );
    if (report.transitions.at(-1) === "action_taken") {
      await author.POST("/reports/{id}/comments", { params, body: { text: AUTHOR_COMMENT } });
    }
  }
}

async function verifyHotspots(admin: SignedInClient) {
  const { data: hotspots } = await admin.GET("/hotspots");
  const hotspotIds = hotspots!.items
    .filter((hotspot, index) => !hotspot.isPersistent && index % VERIFIED_HOTSPOT_INTERVAL === 0)
    .slice(0, 1000)
    .map((hotspot) => hotspot.id);
  await admin.PUT("/hotspot-verifications/{id}", {
    params: { path: { id: randomUUID() } },
    body: { outcome: "controlled_burn", hotspotIds, verifiedAt: new Date().toISOString() },
  });

  const { data: sites } = await admin.GET("/persistent-sites");
  for (const { id } of sites!.items.slice(0, 2)) {
    await admin.PUT("/persistent-sites/{id}/confirmation", { params: { path: { id } } });
  }
}

/** Adds staff, four weeks of reviewed reports, and ground verifications. */
export async function seedActivity(apiUrl: string, runCli: RunCli) {
  const admin = await signIn(apiUrl, DEV_ACCOUNTS.admin.email);
  await Promise.all(EXTRA_AUTHORS.map((author) => createAccount(runCli, author)));
  await importStaff(admin);
  await seedReports(apiUrl, admin);
  await verifyHotspots(admin);
}
