import { parseInviteLink } from "../../functions/domain/inviteCode.js";
import { logError } from "../utils/logError.js";
import { createDeviceStorage } from "../utils/userStorage.js";

const STORAGE_NAME = "pendingInviteCode";

/** Also stores `code`, because the OS may end the app while its user creates an account. */
export function setPendingInviteCode({ appStore, device }, code) {
  appStore.setState({ pendingInviteCode: code });
  createDeviceStorage(device.storage).writeJson(STORAGE_NAME, code).catch(logError);
}

/** Captures invite links from cold and warm starts. Returns the stop function. */
export function watchInviteLinks(runtime) {
  const { device } = runtime;

  function handleUrl(url) {
    const code = url && parseInviteLink(url);
    if (code) setPendingInviteCode(runtime, code);
  }

  async function restorePendingInviteCode() {
    const storedCode = await createDeviceStorage(device.storage).readJson(STORAGE_NAME);
    if (typeof storedCode === "string") setPendingInviteCode(runtime, storedCode);
    handleUrl(await device.links.getInitialUrl());
  }

  restorePendingInviteCode().catch(logError);
  return device.links.subscribeToUrls(handleUrl);
}
