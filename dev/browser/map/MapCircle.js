import { use, useCallback, useSyncExternalStore } from "react";
import { createPortal } from "react-dom";
import { getMetersPerPoint } from "./scale.js";
import { MapContext, useMarkerElement } from "./useMarkerElement.js";

export default function MapCircle({ center, radiusM, fillColor, strokeColor }) {
  const map = use(MapContext);
  const subscribeToZoom = useCallback((listener) => map.on("zoom", listener).unsubscribe, [map]);
  const zoom = useSyncExternalStore(subscribeToZoom, () => map.getZoom());
  const element = useMarkerElement(center, 0);
  const diameter = (2 * radiusM) / getMetersPerPoint(center.lat, zoom);
  return createPortal(
    <div
      className="map-circle"
      data-testid="map-circle"
      style={{ width: diameter, height: diameter, background: fillColor, borderColor: strokeColor }}
    />,
    element,
  );
}
