.panel {
  display: flex;
  flex-direction: column;
  min-width: 0;
  overflow: hidden;
  border: 1px solid var(--machan-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--machan-cardBackground);
  box-shadow: 0 2px 6px rgb(23 24 26 / 4%);
}

.header {
  min-height: 60px;
  padding: 10px 16px 10px 20px;
  border-bottom: 1px solid var(--machan-divider);
  flex-shrink: 0;
}
