import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import Page from "../../components/Page.js";
import SkeletonRows from "../../components/SkeletonRows.js";
import { useRecords } from "../../hooks/useSession.js";
import PlaceDetail from "./PlaceDetail.js";

export default function PlaceDetailScreen({ navigation, route }) {
  const isFocused = useIsFocused();
  const place = useRecords("places").find(({ id }) => id === route.params.placeId);
  const hasLoadedRef = useRef(false);

  // A place that was just saved is absent until its snapshot arrives; later, absence means deletion.
  useEffect(() => {
    if (place) hasLoadedRef.current = true;
    else if (hasLoadedRef.current && isFocused) navigation.goBack();
  }, [navigation, place, isFocused]);

  return <Page>{place ? <PlaceDetail place={place} /> : <SkeletonRows />}</Page>;
}
