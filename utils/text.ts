/** Joins the non-empty parts with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => word.charAt(0).toUpperCase());
  return initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : initials.join("");
}

/** The part of a report's UUID that staff read out to each other. */
export function formatReportNumber(reportId: string): string {
  return reportId.slice(0, 8).toUpperCase();
}
