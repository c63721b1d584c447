import { useTranslation } from "react-i18next";
import { getMemberName } from "../utils/members.js";
import { showToast } from "../utils/toasts.js";
import { useRequest } from "./useRequest.js";
import { useRuntime, useTrackerStore } from "./useRuntime.js";

/** Returns a function that resolves to `{ shouldKeepSos }`, or to null if the user cancels. */
function useViewerRemovalDialog() {
  const { t } = useTranslation();
  const { dialogs } = useRuntime().device;

  return async function confirmViewerRemoval(connection, isSosExcluded) {
    const keepSos = { value: "keepSos", label: t("dialogs.removeViewer.keepSos") };
    const removeSos = {
      value: "removeSos",
      label: t("dialogs.removeViewer.removeSos"),
      isDestructive: true,
    };
    const choice = await dialogs.chooseOption({
      title: t("dialogs.removeViewer.title", { name: getMemberName(connection) }),
      message: t("dialogs.removeViewer.message", { context: isSosExcluded ? "noSos" : undefined }),
      options: isSosExcluded ? [removeSos] : [keepSos, removeSos],
      cancelLabel: t("common.cancel"),
    });
    return choice && { shouldKeepSos: choice === "keepSos" };
  };
}

/** Returns the state and the handler of the "can see me" switch of `connection`. */
export function useViewerSwitch(connection) {
  const { memberId } = connection;
  const { t } = useTranslation();
  const { tracker } = useRuntime();
  const confirmViewerRemoval = useViewerRemovalDialog();
  const isViewer = useTrackerStore((state) => state.share?.viewerIds.includes(memberId) ?? false);
  const isRemovalPending = useTrackerStore((state) =>
    state.pendingWithdrawals.viewerIds.includes(memberId),
  );
  const isSosExcluded = useTrackerStore((state) =>
    state.share?.sosExcludedUserIds.includes(memberId),
  );

  const [addViewer, isAdding] = useRequest(async () => {
    await tracker.addViewer(memberId);
    if (isSosExcluded) showToast(t("visibility.sosRestored", { name: getMemberName(connection) }));
  });

  async function removeViewer() {
    const options = await confirmViewerRemoval(connection, isSosExcluded);
    if (options) await tracker.removeViewer(memberId, options);
  }

  return {
    isViewer: isViewer || isAdding,
    isRemovalPending,
    setIsViewer: (shouldView) => (shouldView ? addViewer() : removeViewer()),
  };
}
