import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useMemo } from "react";
import Sheet from "../../components/Sheet.js";
import SliceGate from "../../components/SliceGate.js";
import MemberList from "./MemberList.js";

/** The list under the map, which gives every pin a text equivalent. */
export default function MemberListSheet({ height, topInset, bottomInset, ...listProps }) {
  const snapPoints = useMemo(() => [height, "100%"], [height]);
  return (
    <Sheet
      background="card"
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      topInset={topInset}
      bottomInset={bottomInset}
    >
      <BottomSheetScrollView testID="member-list">
        <SliceGate sliceNames={["connections"]} isCompact>
          <MemberList {...listProps} />
        </SliceGate>
      </BottomSheetScrollView>
    </Sheet>
  );
}
