import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import Page from "../../components/Page.js";
import SkeletonRows from "../../components/SkeletonRows.js";
import { useLoader } from "../../hooks/useLoader.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useTheme } from "../../hooks/useTheme.js";
import { previewInvite } from "../../services/inviteService.js";
import { assertOnline } from "../../state/appStore.js";
import { radius, spacing } from "../../theme/layout.js";
import InviteChoices from "./InviteChoices.js";
import InviteRefusal from "./InviteRefusal.js";

export default function AcceptInviteScreen({ route }) {
  const { code } = route.params;
  const { colors } = useTheme();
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
      <View style={[styles.avatarSkeleton, { backgroundColor: colors.divider }]} />
      <View style={[styles.nameSkeleton, { backgroundColor: colors.divider }]} />
      <SkeletonRows />
    </Page>
  );
}

const styles = StyleSheet.create({
  avatarSkeleton: {
    alignSelf: "center",
    width: 96,
    height: 96,
    marginTop: 48,
    borderRadius: radius.pill,
  },
  nameSkeleton: {
    alignSelf: "center",
    width: 160,
    height: 24,
    marginBottom: 2 * spacing.xxl,
    borderRadius: radius.pill,
  },
});
