import schemas from "./schemas.generated.json";

export const WILDLIFE_LIMITS = schemas.WildlifeDetails.properties;
export const SEIZURE_LIMITS = schemas.SeizureDetails.properties;
export const FIRE_LIMITS = schemas.FireDetails.properties;
export const PASSWORD_LIMITS = schemas.PasswordInput.properties.newPassword;

export const ATTACHMENT_LIMITS = {
  wildlife: schemas.WildlifeDetails["x-attachment-limits"],
  seizure: schemas.SeizureDetails["x-attachment-limits"],
  fire: schemas.FireDetails["x-attachment-limits"],
};

export const MAX_EMAIL_LENGTH = schemas.LoginInput.properties.email.maxLength;
export const MAX_NOTES_LENGTH = schemas.ReportInputFields.properties.notes.maxLength;
export const MAX_COMMENT_LENGTH = schemas.CommentInput.properties.text.maxLength;
export const MAX_RECEIPT_COUNT = schemas.ReportReceiptsInput.properties.ids.maxItems;
export const MAX_VERIFIED_HOTSPOT_COUNT =
  schemas.HotspotVerificationInput.properties.hotspotIds.maxItems;
