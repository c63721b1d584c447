import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

/** Holds one account's data. A slice is null until the server or the stored copy supplies it. */
export function createSessionStore(storedSlices) {
  return createStore(() => ({
    profile: null,
    connections: null,
    invites: null,
    places: null,
    placeAlerts: null,
    placeAlertsAboutUser: null,
    newestEvents: null,
    unreadCount: 0,
    // Keyed by member id. It holds only fixes that the user may see.
    fixes: {},
    // Keyed by slice name.
    loadErrors: {},
    notificationPermission: null,
    pushToken: null,
    hasSeenPrimer: false,
    dismissedNoticeIds: [],
    answeredPromptIds: [],
    // The invite for which the OS did not report whether the user sent it.
    unconfirmedInviteCode: null,
    ...storedSlices,
  }));
}

/** Keeps the identity of unchanged records, so that only changed rows render again. */
function reuseUnchangedRecords(previousRecords, records) {
  const previousById = new Map(previousRecords?.map((record) => [record.id, record]));
  const mergedRecords = records.map((record) => {
    const previousRecord = previousById.get(record.id);
    return shallow(previousRecord, record) ? previousRecord : record;
  });
  return shallow(previousRecords, mergedRecords) ? previousRecords : mergedRecords;
}

export function setSlice(store, sliceName, value) {
  store.setState((state) => ({
    [sliceName]: Array.isArray(value) ? reuseUnchangedRecords(state[sliceName], value) : value,
  }));
}

export function setLoadError(store, sliceName, error) {
  store.setState((state) => ({ loadErrors: { ...state.loadErrors, [sliceName]: error } }));
}

/** A null `fix` removes the entry of `memberId`. */
export function setMemberFix(store, memberId, fix) {
  const { [memberId]: previousFix = null, ...otherFixes } = store.getState().fixes;
  if (shallow(previousFix, fix)) return;
  store.setState({ fixes: fix ? { ...otherFixes, [memberId]: fix } : otherFixes });
}

export function addIdToSlice(store, sliceName, id) {
  store.setState((state) => ({ [sliceName]: [...new Set([...state[sliceName], id])] }));
}
