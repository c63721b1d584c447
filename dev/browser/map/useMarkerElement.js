import { Marker } from "maplibre-gl";
import { createContext, use, useEffect, useState } from "react";

export const MapContext = createContext(null);

/** Returns a DOM element of zero size that the enclosing map keeps at `{ lat, lng }`. */
export function useMarkerElement({ lat, lng }, zIndex) {
  const map = use(MapContext);
  const [marker] = useState(() => new Marker({ element: document.createElement("div") }));

  useEffect(() => {
    marker.setLngLat([lng, lat]);
    marker.getElement().style.setProperty("z-index", zIndex);
  }, [marker, lat, lng, zIndex]);

  useEffect(() => {
    marker.addTo(map);
    // MapLibre makes each marker a button named "Map marker". The content has its own semantics.
    marker.getElement().removeAttribute("role");
    marker.getElement().removeAttribute("aria-label");
    return () => marker.remove();
  }, [marker, map]);

  return marker.getElement();
}
