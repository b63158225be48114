import * as L from "leaflet";
import Supercluster from "supercluster";

import { createHeatLayer, type HeatPoint } from "./heatLayer";
import { createLabelledMarker, createMarkerSet, createSvgIcon } from "./markers";
import { buildClusterSvg, buildHotspotSvg, type HotspotKind } from "./markerSvg";
import type { MapHotspot, MapLabels } from "./types";

/** Most urgent first. A cluster is drawn as its most urgent hotspot. */
const KINDS: HotspotKind[] = ["under6h", "under24h", "under72h", "older", "persistent"];

// Each range has its own index, built on first use: the detail zooms take most of the time.
const OVERVIEW_ZOOMS = { minZoom: 5, maxZoom: 8 };
const DETAIL_ZOOMS = { minZoom: 9, maxZoom: 12 };

const CLUSTER_RADIUS_PX = 44;
const CLUSTER_MATCH_SIZE_M = 100;
const TAP_RADIUS_PX = 24;
const HOTSPOT_SIZE_PX = 24;
const VERIFIED_HOTSPOT_SIZE_PX = 28;
/** Below this zoom, markers would cover the heat layer. */
const MIN_MARKER_ZOOM_WITH_HEAT = 9;

type ZoomRange = typeof DETAIL_ZOOMS;
type HotspotIndex = Supercluster<{ hotspot: MapHotspot }, { kindIndex: number }>;
type HotspotFeature = ReturnType<HotspotIndex["getClusters"]>[number];

interface HotspotLayerOptions {
  getLabels: () => MapLabels;
  onHotspotTap: (hotspotId: string) => void;
  onClusterTap: (position: L.LatLng, expansionZoom: number) => void;
}

function getHotspotKind(hotspot: MapHotspot): HotspotKind {
  const { 3: ageBand, 4: isPersistent } = hotspot;
  return isPersistent ? "persistent" : ageBand;
}

function buildIndex(hotspots: MapHotspot[], zoomRange: ZoomRange): HotspotIndex {
  const index: HotspotIndex = new Supercluster({
    ...zoomRange,
    radius: CLUSTER_RADIUS_PX,
    extent: 256,
    map: ({ hotspot }) => ({ kindIndex: KINDS.indexOf(getHotspotKind(hotspot)) }),
    reduce: (cluster, { kindIndex }) => {
      cluster.kindIndex = Math.min(cluster.kindIndex, kindIndex);
    },
  });
  return index.load(
    hotspots.map((hotspot) => {
      const { 1: lat, 2: lng } = hotspot;
      const geometry = { type: "Point" as const, coordinates: [lng, lat] };
      return { type: "Feature", geometry, properties: { hotspot } };
    }),
  );
}

/** Draws clusters and hotspots, in and around the viewport only, and the optional heat layer. */
export function createHotspotLayer(map: L.Map, options: HotspotLayerOptions) {
  const heatGroup = L.layerGroup().addTo(map);
  let isHeatVisible = false;
  let hotspots: MapHotspot[] = [];
  let markers: L.Marker[] = [];
  const indexesByRange = new Map<ZoomRange, HotspotIndex>();
  const showFeatures = createMarkerSet<HotspotFeature>(map, {
    getKey: ({ properties }) =>
      "hotspot" in properties ? properties.hotspot[0] : properties.cluster_id,
    createMarker,
  });

  function getIndex(zoom: number): HotspotIndex {
    const zoomRange = zoom < DETAIL_ZOOMS.minZoom ? OVERVIEW_ZOOMS : DETAIL_ZOOMS;
    const index = indexesByRange.get(zoomRange) ?? buildIndex(hotspots, zoomRange);
    indexesByRange.set(zoomRange, index);
    return index;
  }

  function getFeatures(bounds: L.LatLngBounds, zoom: number): HotspotFeature[] {
    return getIndex(zoom).getClusters(
      [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
      zoom,
    );
  }

  /** A cluster that is still whole at the last overview zoom is looked up again in the detail index. */
  function getExpansionZoom(clusterId: number, hotspotCount: number, position: L.LatLng): number {
    const zoom = getIndex(map.getZoom()).getClusterExpansionZoom(clusterId);
    if (zoom !== DETAIL_ZOOMS.minZoom) return zoom;
    const properties = getFeatures(position.toBounds(CLUSTER_MATCH_SIZE_M), zoom)[0]?.properties;
    const isWhole =
      properties && "cluster_id" in properties && properties.point_count === hotspotCount;
    return isWhole ? getIndex(zoom).getClusterExpansionZoom(properties.cluster_id) : zoom;
  }

  function createMarker({ geometry, properties }: HotspotFeature): L.Marker {
    const position = L.GeoJSON.coordsToLatLng(geometry.coordinates as [number, number]);
    const labels = options.getLabels();
    if ("hotspot" in properties) {
      const { 0: id, 5: verification } = properties.hotspot;
      const kind = getHotspotKind(properties.hotspot);
      const size = verification === "none" ? HOTSPOT_SIZE_PX : VERIFIED_HOTSPOT_SIZE_PX;
      return createLabelledMarker(position, labels.hotspot, {
        icon: createSvgIcon(buildHotspotSvg(kind, verification), size),
        zIndexOffset: -100 * KINDS.indexOf(kind),
      }).on("click", () => options.onHotspotTap(id));
    }
    const kind = KINDS[properties.kindIndex] ?? "older";
    const svg = buildClusterSvg(kind, String(properties.point_count_abbreviated));
    const size = Math.min(52, Math.round(34 + 6 * Math.log10(properties.point_count)));
    return createLabelledMarker(position, `${labels.cluster}: ${properties.point_count}`, {
      icon: createSvgIcon(svg, size),
    }).on("click", () => {
      options.onClusterTap(
        position,
        getExpansionZoom(properties.cluster_id, properties.point_count, position),
      );
    });
  }

  function getVisibleFeatures(): HotspotFeature[] {
    if (isHeatVisible && map.getZoom() < MIN_MARKER_ZOOM_WITH_HEAT) return [];
    return getFeatures(map.getBounds().pad(0.08), map.getZoom());
  }

  function drawMarkers() {
    markers = showFeatures(getVisibleFeatures());
  }

  function drawHeat() {
    heatGroup.clearLayers();
    if (!isHeatVisible) return;
    // Industrial sites are detected daily and would outshine every fire.
    const points = hotspots
      .filter((hotspot) => getHotspotKind(hotspot) !== "persistent")
      .map(({ 1: lat, 2: lng }): HeatPoint => [lat, lng, 1]);
    heatGroup.addLayer(createHeatLayer(points));
  }

  function setHotspots(nextHotspots: MapHotspot[]) {
    hotspots = nextHotspots;
    indexesByRange.clear();
    showFeatures([]);
    drawMarkers();
    drawHeat();
  }

  function setHeatVisible(isVisible: boolean) {
    isHeatVisible = isVisible;
    drawHeat();
    drawMarkers();
  }

  /** Enlarged markers would overlap, so a near miss is resolved by distance instead. */
  function findMarkerNear(position: L.LatLng): L.Marker | undefined {
    const point = map.project(position);
    const getDistance = (marker: L.Marker) => map.project(marker.getLatLng()).distanceTo(point);
    return markers
      .filter((marker) => getDistance(marker) <= TAP_RADIUS_PX)
      .sort((first, second) => getDistance(first) - getDistance(second))[0];
  }

  map.on("moveend", drawMarkers);
  return { setHotspots, setHeatVisible, findMarkerNear };
}
