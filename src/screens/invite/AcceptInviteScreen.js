import { useCallback } from "react";
import Page from "../../components/Page.js";
import SkeletonRows from "../../components/SkeletonRows.js";
import { useLoader } from "../../hooks/useLoader.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { previewInvite } from "../../services/inviteService.js";
import { assertOnline } from "../../state/appStore.js";
import InviteChoices from "./InviteChoices.js";
import InviteRefusal from "./InviteRefusal.js";

export default function AcceptInviteScreen({ route }) {
  const { code } = route.params;
  const { appStore, firebase } = useRuntime();
  const {
    data: preview,
    error,
    reloadData,
  } = useLoader(
    useCallback(async () => {
      assertOnline(appStore);
      return previewInvite(firebase, code);
    }, [appStore, firebase, code]),
  );

  if (error) return <InviteRefusal code={code} error={error} onRetry={reloadData} />;
  if (preview) return <InviteChoices code={code} preview={preview} onRefused={reloadData} />;
  return (
    <Page>
      <SkeletonRows />
    </Page>
  );
}
