import { useTranslation } from "react-i18next";
import { useRuntime } from "./useRuntime.js";

/**
 * Returns `confirmAction(keyPrefix, options)`, which shows the platform's dialog with the strings
 * `<keyPrefix>.title`, `.message` and `.confirm`. `options` also supplies their placeholders.
 */
export function useConfirmation() {
  const { t } = useTranslation();
  const { dialogs } = useRuntime().device;
  return (keyPrefix, { isDestructive = false, ...values } = {}) =>
    dialogs.confirmAction({
      title: t(`${keyPrefix}.title`, values),
      message: t(`${keyPrefix}.message`, values),
      confirmLabel: t(`${keyPrefix}.confirm`),
      cancelLabel: t([`${keyPrefix}.cancel`, "common.cancel"]),
      isDestructive,
    });
}
