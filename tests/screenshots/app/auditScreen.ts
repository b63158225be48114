import type { Page } from "@playwright/test";

import { MIN_TOUCH_SIZE } from "../../../theme/spacing";

/** Lists the controls that are too small or unnamed, and the text that is cut off. */
export function auditScreen(page: Page): Promise<string[]> {
  return page.evaluate((minSize) => {
    const findings: string[] = [];
    const controlSelector =
      "input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]";
    for (const element of document.querySelectorAll<HTMLElement>(
      `${controlSelector}, [dir=auto]`,
    )) {
      if (!element.offsetParent || element.closest("[aria-hidden=true]")) continue;
      const name = element.ariaLabel ?? element.innerText;
      if (element.matches(controlSelector)) {
        const size = Math.min(element.offsetWidth, element.offsetHeight);
        if (size < minSize) findings.push(`control "${name}" is ${size} px`);
        if (!/\p{L}/u.test(name)) findings.push("a control has no name");
      } else if (element.scrollWidth > element.clientWidth + 1) {
        findings.push(`text "${name}" is cut off`);
      }
    }
    return findings;
  }, MIN_TOUCH_SIZE);
}
