.scroller {
  overflow: auto;
}

.table {
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
}

.table tr {
  border-color: var(--machan-divider);
}

.table th {
  height: 44px;
  box-shadow: inset 0 -1px var(--machan-divider);
  color: var(--machan-textSecondary);
  font-size: 12px;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.table :is(th, td):first-child {
  padding-left: 20px;
}

.table :is(th, td):last-child {
  padding-right: 20px;
}

.clickableRow:hover {
  background: var(--machan-surface);
  cursor: pointer;
}

.table tr[data-highlighted] {
  background: var(--machan-brandTint);
}
