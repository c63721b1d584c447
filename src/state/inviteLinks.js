import { parseInviteLink } from "../../functions/domain/inviteCode.js";
import { logError } from "../utils/logError.js";
import { createDeviceStorage } from "../utils/jsonStorage.js";

const CODE_STORAGE_NAME = "pendingInviteCode";
const HANDLED_FLAG_STORAGE_NAME = "isInitialUrlHandled";

/** Also stores `code`, because the OS may end the app while its user creates an account. */
export function setPendingInviteCode({ appStore, device }, code) {
  appStore.setState({ pendingInviteCode: code });
  createDeviceStorage(device.storage).writeJson(CODE_STORAGE_NAME, code).catch(logError);
}

/** Call before `restartApp`, after which the OS reports the same initial URL again. */
export function markInitialUrlHandled(device) {
  return createDeviceStorage(device.storage).writeJson(HANDLED_FLAG_STORAGE_NAME, true);
}

/** Captures invite links from cold and warm starts. Returns the stop function. */
export function watchInviteLinks(runtime) {
  const { device } = runtime;
  const storage = createDeviceStorage(device.storage);

  function handleUrl(url) {
    const code = url && parseInviteLink(url);
    if (code) setPendingInviteCode(runtime, code);
  }

  async function restorePendingInviteCode() {
    const storedCode = await storage.readJson(CODE_STORAGE_NAME);
    if (typeof storedCode === "string") setPendingInviteCode(runtime, storedCode);
    if (await storage.readJson(HANDLED_FLAG_STORAGE_NAME)) {
      await storage.writeJson(HANDLED_FLAG_STORAGE_NAME, false);
    } else {
      handleUrl(await device.links.getInitialUrl());
    }
  }

  restorePendingInviteCode().catch(logError);
  return device.links.subscribeToUrls(handleUrl);
}
