import { getPolygonBounds } from "@/map/layers/boundaryLayer";

import { Panel } from "../common/Panel";
import { FitBounds } from "../map/FitBounds";
import { MapCanvas } from "../map/MapCanvas";
import { OutlineLayer, type Outline } from "./OutlineLayer";

export const PREVIEW_HEIGHT = 360;

export function OutlinePreview({ outlines }: { outlines: Outline[] }) {
  return (
    <Panel>
      <MapCanvas h={PREVIEW_HEIGHT}>
        <OutlineLayer outlines={outlines} />
        <FitBounds bounds={getPolygonBounds(...outlines.map(({ boundary }) => boundary))} />
      </MapCanvas>
    </Panel>
  );
}
