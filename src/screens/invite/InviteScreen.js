import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useForm } from "react-hook-form";
import { MAX_CONNECTIONS } from "../../../functions/domain/limits.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import SegmentedTabs from "../../components/SegmentedTabs.js";
import SharePrompt from "../../components/SharePrompt.js";
import { useAcceptedConnections } from "../../hooks/useMembers.js";
import { getReasonMessage } from "../../i18n/errorMessages.js";
import CodeEntry from "./CodeEntry.js";
import CodeTab from "./CodeTab.js";
import JoinedMembers from "./JoinedMembers.js";
import LinkTab from "./LinkTab.js";
import PhoneTab from "./PhoneTab.js";
import QrTab from "./QrTab.js";
import { usePersonalInvite } from "./usePersonalInvite.js";

const TAB_IDS = ["code", "qr", "link", "phone"];

export default function InviteScreen() {
  const { t } = useTranslation();
  const [tabId, setTabId] = useState("code");
  const personalInvite = usePersonalInvite();
  const isCircleFull = useAcceptedConnections().length >= MAX_CONNECTIONS;
  // The form lives here, so that a typed number survives a change of tab.
  const phoneForm = useForm({ defaultValues: { phoneNumber: "" } });
  const tabs = TAB_IDS.map((id) => ({ id, label: t(`invite.${id}.tab`) }));

  return (
    <Page>
      <SegmentedTabs tabs={tabs} selectedId={tabId} onSelect={setTabId} />
      {isCircleFull && <Notice title={getReasonMessage(t, "connection-limit-exceeded")} />}
      <JoinedMembers />
      <SharePrompt />
      {tabId === "code" && <CodeTab personalInvite={personalInvite} />}
      {tabId === "qr" && <QrTab personalInvite={personalInvite} />}
      {tabId === "link" && <LinkTab />}
      {tabId === "phone" && <PhoneTab form={phoneForm} />}
      <CodeEntry />
    </Page>
  );
}
