.rail {
  background: var(--machan-summaryGradientEnd);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 4px;
  height: 100dvh;
  padding: 24px 16px 16px;
  overflow-y: auto;
  background: linear-gradient(var(--machan-summaryGradientStart), var(--machan-summaryGradientEnd));
  color: var(--machan-onGradient);
}

.topBar {
  padding: 10px 16px;
  background: var(--machan-summaryGradientStart);
  color: var(--machan-onGradient);
}

.link {
  display: flex;
  flex-shrink: 0;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border-radius: var(--mantine-radius-md);
  color: var(--machan-onGradientMuted);
  font-weight: 500;
  text-decoration: none;
}

.link:hover {
  background: rgb(255 255 255 / 10%);
}

.link:focus-visible {
  outline: 2px solid var(--machan-onGradient);
  outline-offset: 2px;
}

.link[aria-current="page"] {
  background: var(--machan-onGradient);
  color: var(--machan-brandGradientEnd);
  font-weight: 700;
}

.badge {
  margin-left: auto;
  padding: 2px 9px;
  border-radius: 999px;
  background: var(--machan-onGradientMuted);
  color: var(--machan-brandGradientEnd);
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
  white-space: nowrap;
}

.footer {
  margin-top: auto;
  padding-top: 12px;
  border-top: 1px solid rgb(255 255 255 / 18%);
}

.avatar {
  display: grid;
  flex: none;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--machan-onGradientMuted);
  color: var(--machan-brandGradientEnd);
  font-weight: 700;
  place-items: center;
}
