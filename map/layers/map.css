/* mapView.ts sets the --map-* variables. */

.map-view.leaflet-container {
  isolation: isolate;
  background: var(--map-land);
  font-family: Roboto, system-ui, sans-serif;
  -webkit-tap-highlight-color: transparent;
}

.map-static,
.map-static * {
  pointer-events: none !important;
}

.map-static .leaflet-control-scale,
.map-static .map-grid-label,
.map-attribution:empty {
  display: none;
}

.leaflet-hillshade-pane img {
  opacity: 0.34;
}

.map-dark .leaflet-hillshade-pane img {
  opacity: 0.7;
}

.map-sea {
  fill: var(--map-water);
  fill-opacity: 1;
  stroke: none;
}

.map-state-mask {
  fill: var(--map-mask);
  fill-opacity: 0.36;
  stroke: none;
}

.map-state-outline {
  fill: none;
  stroke: var(--map-outline);
  stroke-width: 1.6;
}

.map-division-outline {
  fill: var(--map-outline);
  fill-opacity: 0.05;
  stroke: var(--map-outline);
  stroke-width: 1.4;
  stroke-dasharray: 5 4;
}

.map-grid-line {
  stroke: var(--map-minorText);
  stroke-opacity: 0.22;
  stroke-width: 1;
}

.map-grid-label {
  position: absolute;
  top: 4px;
  left: 5px;
  color: var(--map-minorText);
  font-size: 9.5px;
  line-height: 1.25;
  white-space: pre;
}

.map-place {
  position: absolute;
  transform: translate(-50%, -50%);
  color: var(--map-minorText);
  font-size: 11.5px;
  white-space: nowrap;
}

.map-place-town,
.map-place-village {
  transform: translate(-2px, -50%);
  text-shadow:
    0 0 2px var(--map-halo),
    0 0 2px var(--map-halo),
    0 0 2px var(--map-halo);
}

.map-place-town::before,
.map-place-village::before {
  content: "• ";
}

.map-place-town {
  color: var(--map-text);
  font-size: 12.5px;
  font-weight: 600;
}

.map-place-area {
  font-size: 10px;
  font-weight: 600;
  letter-spacing: 1.4px;
  text-align: center;
  white-space: normal;
  text-transform: uppercase;
}

.map-place-water {
  color: var(--map-waterText);
  font-size: 13px;
  font-style: italic;
  letter-spacing: 1px;
}

.map-marker svg {
  display: block;
  width: 100%;
  height: 100%;
}

.map-accuracy-circle {
  fill: var(--map-info);
  fill-opacity: 0.13;
  stroke: var(--map-info);
  stroke-width: 1.2;
}

.map-user-dot {
  box-sizing: border-box;
  border: 3px solid #fff;
  border-radius: 50%;
  background: var(--map-info);
  box-shadow:
    0 1px 4px rgb(0 0 0 / 35%),
    0 0 0 8px rgb(58 123 196 / 22%);
}

.map-distance-line {
  stroke: var(--map-text);
  stroke-width: 2.5;
  stroke-dasharray: 1 7;
}

.map-pill {
  position: absolute;
  transform: translate(-50%, -50%);
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--map-cardBackground);
  box-shadow: 0 2px 6px rgb(0 0 0 / 25%);
  color: var(--map-text);
  font-size: 13px;
  font-weight: 700;
  white-space: nowrap;
}

.map-user-label {
  top: 33px;
  color: var(--map-info);
}

.map-attribution,
.map-view .leaflet-control-scale-line {
  background: var(--map-cardBackground);
  color: var(--map-minorText);
  font-size: 10.5px;
  opacity: 0.92;
}

.map-attribution {
  position: absolute;
  z-index: 800;
  right: calc(var(--map-inset-right) + 8px);
  bottom: calc(var(--map-inset-bottom) + 6px);
  padding: 0 8px;
  border-radius: 999px;
  pointer-events: none;
}

.map-view .leaflet-left .leaflet-control-scale {
  margin: 0 0 calc(var(--map-inset-bottom) + 6px) calc(var(--map-inset-left) + 8px);
}

.map-view .leaflet-control-scale-line {
  border-color: var(--map-minorText);
  border-width: 0 1.5px 1.5px;
  text-shadow: none;
}
