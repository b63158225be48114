import { randomUUID } from "node:crypto";

import sharp from "sharp";

import { HOUR_MS } from "../../../utils/duration";
import type { SignedInClient } from "../apiClient";
import { buildSceneSvg } from "../photoScenes";
import { buildPdf } from "./pdf";
import type { PlannedReport } from "./reportPlan";
import type { ReportTemplate } from "./reportTemplates";

const jpegsBySvg = new Map<string, Promise<Buffer>>();

function renderJpeg(svg: string): Promise<Buffer> {
  const jpeg = jpegsBySvg.get(svg) ?? sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
  jpegsBySvg.set(svg, jpeg);
  return jpeg;
}

async function buildAttachments(template: ReportTemplate) {
  const photos = await Promise.all(
    template.sceneIndexes.map(async (sceneIndex) => ({
      id: randomUUID(),
      fields: { kind: "photo", captureSource: "camera", locationSource: "gps" },
      bytes: await renderJpeg(buildSceneSvg(template.type, sceneIndex)),
    })),
  );
  if (template.type !== "seizure" || !template.details.caseNo) return { photos, documents: [] };

  const { caseNo, accusedCount } = template.details;
  const seizureList = {
    id: randomUUID(),
    fields: { kind: "document", captureSource: "file", locationSource: "report" },
    bytes: buildPdf([
      "SEIZURE LIST (sample)",
      `Offence case ${caseNo}`,
      `Accused: ${accusedCount}`,
      template.notes,
    ]),
  };
  return { photos, documents: [seizureList] };
}

/** Sends the record and then its attachments, as a phone does. Returns the report's id. */
export async function fileReport(
  author: SignedInClient,
  { template, position, ageHours }: Pick<PlannedReport, "template" | "position" | "ageHours">,
): Promise<string> {
  const id = randomUUID();
  const { sceneIndexes, ...content } = template;
  const { photos, documents } = await buildAttachments(template);
  const attachments = [...photos, ...documents];
  await author.PUT("/reports/{id}", {
    params: { path: { id } },
    body: {
      ...content,
      ...position,
      accuracyM: 6 + (Math.round(ageHours) % 19),
      capturedAt: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
      attachmentIds: attachments.map((attachment) => attachment.id),
      documentIds: documents.map((document) => document.id),
    },
  });

  for (const attachment of attachments) {
    const form = new FormData();
    for (const [name, value] of Object.entries({ ...attachment.fields, ...position })) {
      form.set(name, String(value));
    }
    form.set("file", new Blob([new Uint8Array(attachment.bytes)]));
    await author.PUT("/reports/{id}/attachments/{attId}", {
      params: { path: { id, attId: attachment.id } },
      body: { file: "" },
      bodySerializer: () => form,
    });
  }
  return id;
}
