import { useEffect, useEffectEvent, useRef } from "react";
import Page from "../../components/Page.js";
import SkeletonRows from "../../components/SkeletonRows.js";
import { useCloseScreen } from "../../hooks/useCloseScreen.js";
import { useRecords } from "../../hooks/useSession.js";
import PlaceDetail from "./PlaceDetail.js";

export default function PlaceDetailScreen({ route }) {
  const closeScreen = useEffectEvent(useCloseScreen());
  const place = useRecords("places").find(({ id }) => id === route.params.placeId);
  const hasLoadedRef = useRef(false);

  // A place that was just saved is absent until its snapshot arrives; later, absence means deletion.
  useEffect(() => {
    if (place) hasLoadedRef.current = true;
    else if (hasLoadedRef.current) closeScreen();
  }, [place]);

  return <Page>{place ? <PlaceDetail place={place} /> : <SkeletonRows />}</Page>;
}
