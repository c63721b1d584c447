import { collection, doc } from "firebase/firestore";
import { callFunction } from "./requests.js";
import { subscribeToMatches } from "./snapshots.js";

export function subscribeToPlaces(firebase, uid, onChange, onError) {
  return subscribeToMatches(firebase, "places", { ownerId: uid }, onChange, onError);
}

export function subscribeToOwnPlaceAlerts(firebase, uid, onChange, onError) {
  return subscribeToMatches(firebase, "placeAlerts", { ownerId: uid }, onChange, onError);
}

export function subscribeToPlaceAlertsAboutUser(firebase, uid, onChange, onError) {
  return subscribeToMatches(firebase, "placeAlerts", { memberId: uid }, onChange, onError);
}

/** The client chooses the id, so that a repeated `savePlace` call cannot create a second place. */
export function createPlaceId(firebase) {
  return doc(collection(firebase.firestore, "places")).id;
}

export function savePlace(firebase, place) {
  return callFunction(firebase, "savePlace", place);
}

export function deletePlace(firebase, placeId) {
  return callFunction(firebase, "deletePlace", { placeId });
}

export function setPlaceAlert(firebase, { placeId, memberId, onArrive, onLeave }) {
  return callFunction(firebase, "setPlaceAlert", { placeId, memberId, onArrive, onLeave });
}
