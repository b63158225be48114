.marker {
  display: grid !important;
  min-width: 16px;
  min-height: 16px;
  border: 2px solid #fff;
  border-radius: 50%;
  background: var(--machan-wildlifeGradientStart);
  box-shadow: 0 0 0 1px rgb(0 0 0 / 25%);
  color: var(--machan-onGradient);
  font-size: 10.5px;
  font-weight: 700;
  place-content: center;
}

.conflict {
  composes: marker;
  border-radius: 5px;
  background: var(--machan-fireGradientStart);
}

.step {
  stroke: var(--machan-wildlife);
  stroke-width: 2.5;
  stroke-dasharray: 2 6;
  stroke-linecap: round;
}
