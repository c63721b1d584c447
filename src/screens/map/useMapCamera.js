import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { PIN_SIZE } from "../../components/Pin.js";
import { useRuntime, useTrackerStore } from "../../hooks/useRuntime.js";
import { useSession, useSessionStore } from "../../hooks/useSession.js";
import { spacing } from "../../theme/layout.js";
import { padToMinimumRadius } from "../../utils/mapBounds.js";

const MIN_VISIBLE_RADIUS_M = 160;
const HORIZONTAL_PADDING = 80;
const MIN_VIEWPORT_HEIGHT = 40;

/**
 * Fits the camera to the selected member, the selected group, or everyone. After the user touches
 * the map, the camera stays where it is until the selection or `recenterCount` changes.
 */
export function useMapCamera(
  mapRef,
  { selectedId, groupIds, recenterCount, topInset, bottomInset },
) {
  const { tracker } = useRuntime();
  const { store } = useSession();
  const frame = useSafeAreaFrame();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  // A count, because Android recreates the map when the color scheme changes.
  const [readyCount, setReadyCount] = useState(0);
  const isUserControlledRef = useRef(false);
  const hasFittedRef = useRef(false);
  const hasOwnPosition = useTrackerStore((state) => state.ownPosition !== null);
  // The camera follows a selected member. Otherwise only a pin that appears or disappears moves it.
  const fitTrigger = useSessionStore(({ fixes }) =>
    selectedId ? fixes[selectedId] : Object.keys(fixes).length,
  );

  const fitCamera = useEffectEvent(() => {
    if (readyCount === 0 || !isFocused || isUserControlledRef.current) return;
    const { fixes } = store.getState();
    const targetIds = selectedId ? [selectedId] : groupIds;
    const targets = targetIds?.map((id) => fixes[id]) ?? [
      ...Object.values(fixes),
      tracker.store.getState().ownPosition,
    ];
    const coordinates = targets.filter(Boolean);
    if (coordinates.length === 0) return;

    const bottom = bottomInset + spacing.xxl;
    const top = Math.min(topInset + PIN_SIZE.height, frame.height - bottom - MIN_VIEWPORT_HEIGHT);
    mapRef.current.fitCoordinates(padToMinimumRadius(coordinates, MIN_VISIBLE_RADIUS_M), {
      edgePadding: { top, bottom, left: HORIZONTAL_PADDING, right: HORIZONTAL_PADDING },
      isAnimated: hasFittedRef.current && !isMotionReduced,
    });
    hasFittedRef.current = true;
  });

  useEffect(() => {
    isUserControlledRef.current = false;
  }, [readyCount, selectedId, groupIds, recenterCount]);

  useEffect(() => {
    fitCamera();
  }, [
    readyCount,
    isFocused,
    selectedId,
    groupIds,
    recenterCount,
    topInset,
    fitTrigger,
    hasOwnPosition,
  ]);

  // The screen gains focus before a screen above it has closed, while the native map is detached.
  useEffect(
    () => navigation.getParent().addListener("transitionEnd", () => fitCamera()),
    [navigation],
  );

  return {
    handleMapReady: () => setReadyCount((count) => count + 1),
    // Returns false, so that the map still receives the touch.
    handleMapTouch() {
      isUserControlledRef.current = true;
      return false;
    },
  };
}
