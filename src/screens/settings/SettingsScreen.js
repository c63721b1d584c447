import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import Card from "../../components/Card.js";
import {
  EyeIcon,
  GlobeIcon,
  InfoIcon,
  LockIcon,
  LogOutIcon,
  DownloadIcon,
  RefreshCwIcon,
  ShieldCheckIcon,
  Trash2Icon,
} from "../../components/icons.js";
import ListRow from "../../components/ListRow.js";
import SharingSwitchRow from "../../components/SharingSwitchRow.js";
import TabPage from "../../components/TabPage.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useSession, useSessionStore } from "../../hooks/useSession.js";
import { LANGUAGE_NAMES } from "../../i18n/languageNames.js";
import PermissionsCard from "./PermissionsCard.js";
import { useAccountActions } from "./useAccountActions.js";

export default function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { config } = useRuntime();
  const { uid, email } = useSession();
  const displayName = useSessionStore((state) => state.profile.displayName);
  const { codeRegenerationProps, dataExportProps, signOutProps } = useAccountActions();
  const getLinkProps = (routeName) => ({
    hasChevron: true,
    onPress: () => navigation.navigate(routeName),
  });

  return (
    <TabPage title={t("settings.title")}>
      <Card>
        <ListRow
          leading={<Avatar uid={uid} name={displayName} size={56} />}
          title={displayName}
          subtitle={email}
          accessibilityHint={t("auth.name")}
          {...getLinkProps("DisplayName")}
        />
      </Card>
      <Card label={t("settings.sharing")}>
        <SharingSwitchRow />
        <ListRow icon={EyeIcon} title={t("visibility.title")} {...getLinkProps("Visibility")} />
        <ListRow icon={ShieldCheckIcon} title={t("privacy.title")} {...getLinkProps("Privacy")} />
      </Card>
      <PermissionsCard />
      <Card label={t("settings.account")}>
        <ListRow
          icon={GlobeIcon}
          title={t("settings.language")}
          subtitle={LANGUAGE_NAMES[i18n.language]}
          {...getLinkProps("Language")}
        />
        <ListRow
          icon={LockIcon}
          title={t("changePassword.title")}
          {...getLinkProps("ChangePassword")}
        />
        <ListRow
          icon={RefreshCwIcon}
          title={t("settings.regenerateCode")}
          {...codeRegenerationProps}
        />
        <ListRow icon={DownloadIcon} title={t("settings.exportData")} {...dataExportProps} />
        <ListRow icon={LogOutIcon} title={t("settings.signOut")} {...signOutProps} />
      </Card>
      <Card>
        <ListRow
          icon={InfoIcon}
          title={t("credits.title")}
          subtitle={t("credits.version", { version: config.appVersion })}
          {...getLinkProps("Credits")}
        />
      </Card>
      <Card>
        <ListRow
          icon={Trash2Icon}
          tone="danger"
          title={t("deletion.title")}
          titleColor="danger"
          {...getLinkProps("AccountDeletion")}
        />
      </Card>
    </TabPage>
  );
}
