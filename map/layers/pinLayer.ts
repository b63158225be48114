import type * as L from "leaflet";

import { createLabelledMarker, createPinIcon } from "./markers";
import type { MapLabels, MapPin, MapPosition } from "./types";

const EDITABLE_PIN_WIDTH_PX = 48;
const STATIC_PIN_WIDTH_PX = 30;

interface PinLayerOptions {
  getLabels: () => MapLabels;
  onPinMove: (position: MapPosition) => void;
}

export function createPinLayer(map: L.Map, options: PinLayerOptions) {
  let pin: MapPin | null = null;
  let marker: L.Marker | null = null;
  let isDragging = false;

  function setPin(nextPin: MapPin | null) {
    pin = nextPin;
    // A GPS fix arrives every second, and must not pull the pin from under the finger.
    if (isDragging) return;
    if (marker && pin?.position && marker.options.draggable && pin.isEditable) {
      marker.setLatLng(pin.position);
      return;
    }
    marker?.remove();
    marker = pin?.position ? createMarker(pin, pin.position).addTo(map) : null;
  }

  function movePin({ lat, lng }: L.LatLng) {
    if (!pin?.isEditable) return;
    setPin({ ...pin, position: { lat, lng } });
    options.onPinMove({ lat, lng });
  }

  function createMarker({ reportType, isEditable }: MapPin, position: MapPosition): L.Marker {
    const width = isEditable ? EDITABLE_PIN_WIDTH_PX : STATIC_PIN_WIDTH_PX;
    const pinMarker = createLabelledMarker(position, options.getLabels().pin, {
      icon: createPinIcon(reportType, width),
      draggable: isEditable,
      autoPan: true,
      autoPanPadding: [24, 24],
      zIndexOffset: 3000,
    });
    return pinMarker
      .on("dragstart", () => (isDragging = true))
      .on("dragend", () => {
        isDragging = false;
        movePin(pinMarker.getLatLng());
      });
  }

  map.on("click", (event) => movePin(event.latlng));
  return { setPin };
}
