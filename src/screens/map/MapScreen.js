import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import IconButton from "../../components/IconButton.js";
import { XIcon } from "../../components/icons.js";
import { useConnection } from "../../hooks/useMembers.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useSessionStore } from "../../hooks/useSession.js";
import { CONTROL_HEIGHT, TAB_BAR_HEIGHT, spacing } from "../../theme/layout.js";
import LiveMap from "./LiveMap.js";
import MapNotices from "./MapNotices.js";
import MapTopBar from "./MapTopBar.js";
import MemberDetailSheet from "./MemberDetailSheet.js";
import MemberListSheet from "./MemberListSheet.js";
import RecenterButton from "./RecenterButton.js";

const MIN_VISIBLE_MAP_HEIGHT = 230;
const MIN_LIST_HEIGHT = 104;
const MAX_LIST_HEIGHT = 248;
const MAX_DETAIL_HEIGHT = 480;
const DETAIL_HEIGHT_WITHOUT_FIX = 340;

/** The route parameter `memberId` selects the member whose detail sheet is open. */
export default function MapScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { backButton } = useRuntime().device;
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const selectedId = route.params?.memberId;
  const selectedConnection = useConnection(selectedId);
  const hasSelectedFix = useSessionStore(({ fixes }) => selectedId in fixes);
  // The members of the shared pin that the user tapped. The list then shows only them.
  const [groupIds, setGroupIds] = useState(null);
  const [recenterCount, setRecenterCount] = useState(0);
  const [overlayHeight, setOverlayHeight] = useState(CONTROL_HEIGHT);

  const selectMember = useCallback((memberId) => navigation.setParams({ memberId }), [navigation]);
  const closeDetail = useCallback(() => selectMember(undefined), [selectMember]);

  useFocusEffect(
    useCallback(
      () => (selectedId ? backButton.subscribeToPresses(closeDetail) : undefined),
      [backButton, selectedId, closeDetail],
    ),
  );

  function showEveryone() {
    setGroupIds(null);
    setRecenterCount(recenterCount + 1);
  }

  const overlayTop = insets.top + spacing.sm;
  const tabBarHeight = TAB_BAR_HEIGHT + insets.bottom;
  // On a small screen the list shrinks under a tall notice, so that the pins stay visible.
  const availableHeight = frame.height - overlayTop - overlayHeight - tabBarHeight;
  const listHeight = Math.round(
    Math.min(
      MAX_LIST_HEIGHT,
      frame.height * 0.32,
      Math.max(MIN_LIST_HEIGHT, availableHeight - MIN_VISIBLE_MAP_HEIGHT),
    ),
  );
  const detailHeight = Math.min(
    hasSelectedFix ? MAX_DETAIL_HEIGHT : DETAIL_HEIGHT_WITHOUT_FIX,
    Math.round(frame.height * 0.6),
  );
  const bottomInset = selectedId ? detailHeight : listHeight + tabBarHeight;

  return (
    <View style={styles.screen}>
      <LiveMap
        selectedId={selectedId}
        groupIds={groupIds}
        recenterCount={recenterCount}
        topInset={selectedId ? overlayTop : overlayTop + overlayHeight}
        bottomInset={bottomInset}
        onSelectMember={selectMember}
        onSelectGroup={setGroupIds}
      />
      {selectedId ? (
        <>
          <IconButton
            icon={XIcon}
            label={t("common.close")}
            color="text"
            isFloating
            onPress={closeDetail}
            style={[styles.closeButton, { top: overlayTop }]}
          />
          <MemberDetailSheet
            connection={selectedConnection}
            height={detailHeight}
            onClose={closeDetail}
          />
        </>
      ) : (
        <>
          <RecenterButton
            onRecenter={showEveryone}
            style={[styles.recenterButton, { bottom: bottomInset + spacing.lg }]}
          />
          <View
            onLayout={(event) => setOverlayHeight(event.nativeEvent.layout.height)}
            style={[
              styles.overlay,
              { top: overlayTop, maxHeight: frame.height - overlayTop - bottomInset },
            ]}
          >
            <MapTopBar />
            <MapNotices />
          </View>
          <MemberListSheet
            height={listHeight}
            topInset={overlayTop + CONTROL_HEIGHT + spacing.sm}
            bottomInset={tabBarHeight}
            groupIds={groupIds}
            onShowEveryone={showEveryone}
            onSelectMember={selectMember}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { position: "absolute", start: 0, end: 0, pointerEvents: "box-none" },
  closeButton: { position: "absolute", start: spacing.lg },
  recenterButton: { position: "absolute", end: spacing.lg },
});
