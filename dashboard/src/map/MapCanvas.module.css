.container {
  position: absolute !important;
  inset: 0;
  outline-offset: -2px;
}

.overlay {
  position: absolute;
  border-radius: var(--mantine-radius-lg);
  background: var(--machan-cardBackground);
  box-shadow: 0 3px 12px rgb(0 0 0 / 20%);
}
