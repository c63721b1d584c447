import { useTranslation } from "react-i18next";
import { getMemberName } from "../utils/members.js";
import { useRequest } from "./useRequest.js";
import { useRuntime, useTrackerStore } from "./useRuntime.js";

/** Returns a function that resolves to `{ shouldKeepSos }`, or to null if the user cancels. */
function useViewerRemovalDialog() {
  const { t } = useTranslation();
  const { dialogs } = useRuntime().device;

  return async function confirmViewerRemoval(connection) {
    const choice = await dialogs.chooseOption({
      title: t("dialogs.removeViewer.title", { name: getMemberName(connection) }),
      message: t("dialogs.removeViewer.message"),
      options: [
        { value: "keepSos", label: t("dialogs.removeViewer.keepSos") },
        { value: "removeSos", label: t("dialogs.removeViewer.removeSos"), isDestructive: true },
      ],
      cancelLabel: t("common.cancel"),
    });
    return choice && { shouldKeepSos: choice === "keepSos" };
  };
}

/** Returns the state and the handler of the "can see me" switch of `connection`. */
export function useViewerSwitch(connection) {
  const { memberId } = connection;
  const { tracker } = useRuntime();
  const confirmViewerRemoval = useViewerRemovalDialog();
  const isViewer = useTrackerStore((state) => state.share?.viewerIds.includes(memberId) ?? false);
  const isRemovalPending = useTrackerStore((state) =>
    state.pendingWithdrawals.viewerIds.includes(memberId),
  );
  const [addViewer, isAdding] = useRequest(() => tracker.addViewer(memberId));

  async function removeViewer() {
    const options = await confirmViewerRemoval(connection);
    if (options) await tracker.removeViewer(memberId, options);
  }

  return {
    isViewer: isViewer || isAdding,
    isRemovalPending,
    setIsViewer: (shouldView) => (shouldView ? addViewer() : removeViewer()),
  };
}
