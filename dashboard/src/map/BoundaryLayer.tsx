import { useQuery } from "@tanstack/react-query";
import type { LatLngBounds } from "leaflet";
import { useEffect } from "react";

import { getPolygonBounds } from "@/map/layers/boundaryLayer";

import { boundariesQuery } from "../api/queries";
import { useSession } from "../auth/sessionContext";
import { FitBounds } from "./FitBounds";
import { useMapView } from "./mapViewContext";

interface BoundaryLayerProps {
  /** Defaults to a supervisor's own division. */
  divisionId?: string;
  /** What the camera shows; defaults to the division, else the state. */
  bounds?: LatLngBounds;
}

export function BoundaryLayer({ divisionId, bounds }: BoundaryLayerProps) {
  const { setBoundaries } = useMapView();
  const { scopeDivisionId } = useSession();
  const { data: boundaries } = useQuery(boundariesQuery);
  const state = boundaries?.state;
  const division = boundaries?.divisions.find(
    ({ id }) => id === (divisionId ?? scopeDivisionId),
  )?.boundary;

  useEffect(() => setBoundaries(state ?? null, division ?? null), [setBoundaries, state, division]);

  return <FitBounds bounds={bounds ?? (division && getPolygonBounds(division))} />;
}
