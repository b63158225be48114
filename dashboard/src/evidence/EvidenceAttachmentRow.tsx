import type { Attachment, CaptureSource, LocationSource } from "@/api/types";
import { PDF_MIME } from "@/domain/attachment";
import { formatNumber, formatPosition } from "@/utils/formatNumber";
import { joinParts } from "@/utils/text";

import { useSession } from "../auth/sessionContext";
import { AttachmentImage } from "../reports/AttachmentImage";
import type { AttachmentSlot } from "../reports/reportFacts";
import classes from "./Evidence.module.css";
import { formatEvidenceTime } from "./formatEvidenceTime";

const CAPTURE_SOURCES: Record<CaptureSource, string> = {
  camera: "Taken with the app's camera",
  gallery: "Chosen from the gallery",
  file: "Chosen from the phone's files",
};

const LOCATION_SOURCES: Record<LocationSource, string> = {
  gps: "from the phone's GPS",
  exif: "from the image's own metadata",
  report: "copied from the report",
};

function formatAttachmentPosition({ lat, lng, locationSource }: Attachment): string {
  if (lat === undefined || lng === undefined) return "Position not recorded";
  return `Position ${formatPosition({ lat, lng })} ${locationSource ? LOCATION_SOURCES[locationSource] : ""}`;
}

export function EvidenceAttachmentRow({ label, attachment }: AttachmentSlot) {
  const { timeZone } = useSession().config;
  if (!attachment) {
    return (
      <tr>
        <td colSpan={2}>
          <b>{label}</b> · Not received from the phone
        </td>
      </tr>
    );
  }
  const { captureSource, mime, bytes, takenAt, receivedAt, sha256 } = attachment;
  return (
    <tr>
      <td>
        <div>
          <b>{label}</b> ·{" "}
          {joinParts(
            captureSource ? CAPTURE_SOURCES[captureSource] : "Source not recorded",
            mime,
            `${formatNumber(bytes)} bytes`,
          )}
        </div>
        <div>
          Taken {formatEvidenceTime(takenAt, timeZone)} · Received{" "}
          {formatEvidenceTime(receivedAt, timeZone)}
        </div>
        <div>{formatAttachmentPosition(attachment)}</div>
        <div className={classes.checksum}>SHA-256 {sha256}</div>
      </td>
      <td width={118}>
        {mime !== PDF_MIME && (
          <AttachmentImage
            attachment={attachment}
            label={label}
            size="original"
            w={108}
            h={81}
            bdrs={4}
          />
        )}
      </td>
    </tr>
  );
}
