import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { isRightToLeftLanguage } from "../../functions/domain/languages.js";
import { markInitialUrlHandled } from "../state/inviteLinks.js";
import { useConfirmation } from "./useConfirmation.js";
import { useRuntime } from "./useRuntime.js";

/** Sets the direction of the active language, and offers the restart that a change requires. */
export function useLayoutDirection() {
  const { device } = useRuntime();
  const { locale } = device;
  const confirmAction = useConfirmation();
  const isRightToLeft = isRightToLeftLanguage(useTranslation().i18n.language);

  const offerRestart = useEffectEvent(async () => {
    if (!(await confirmAction("dialogs.restart"))) return;
    await markInitialUrlHandled(device);
    await locale.restartApp();
  });

  useEffect(() => {
    locale.setRightToLeft(isRightToLeft);
    if (isRightToLeft !== locale.isRightToLeft()) offerRestart();
  }, [locale, isRightToLeft]);

  return locale.isRightToLeft() ? "rtl" : "ltr";
}
