.division {
  fill: var(--map-outline);
  fill-opacity: 0.06;
  stroke: var(--map-outline);
  stroke-width: 1;
  outline: none;
}

.division:hover {
  fill-opacity: 0.2;
}

.selected,
.selected:hover {
  fill: var(--map-outline);
  fill-opacity: 0.35;
  stroke: var(--map-outline);
  stroke-width: 2.5;
  outline: none;
}
