/* theme.ts defines the --machan-* variables from the app's palette. */

body {
  background: var(--machan-canvas);
}

.mantine-Input-wrapper[data-variant="default"]:not([data-error]) {
  --input-bd: var(--machan-controlBorder);
}

.mantine-Input-wrapper[data-variant="default"] .mantine-Input-input,
.mantine-Popover-dropdown,
.mantine-Menu-dropdown,
.mantine-Select-dropdown,
.mantine-Notification-root {
  background: var(--machan-cardBackground);
}

.mantine-Checkbox-input:not(:checked) {
  border-color: var(--machan-controlBorder);
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-weight: 600;
}

.mantine-Modal-title {
  font-family: var(--mantine-font-family-headings);
  font-size: var(--mantine-font-size-xl);
  font-weight: 600;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.mantine-Modal-content {
  border: 1px solid var(--machan-border);
}

.logo svg {
  display: block;
  width: 40px;
  color: inherit;
}

/* Users' text: keeps its line breaks, and wraps even without spaces. */
.user-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

/* A row of a divided list inside a panel. */
.list-row {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 11px 20px;
  color: inherit;
  text-decoration: none;
}

.list-row + .list-row {
  border-top: 1px solid var(--machan-divider);
}

:is(a, button).list-row:hover {
  background: var(--machan-surface);
}

:is(a, button).list-row:focus-visible {
  outline: 2px solid var(--machan-brand);
  outline-offset: -2px;
}

button.list-row[aria-pressed="true"] {
  background: var(--machan-brandTint);
}

/* A wide column beside a narrow one; one column on an upright tablet. */
.split-layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;

  @media (width >= 62em) {
    grid-template-columns: minmax(0, 7fr) minmax(0, 5fr);
  }
}
