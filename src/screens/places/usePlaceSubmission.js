import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { MAX_ADDRESS_LENGTH } from "../../../functions/domain/limits.js";
import { normalizeText } from "../../../functions/domain/text.js";
import { useAddress } from "../../hooks/useAddress.js";
import { useDiscardGuard } from "../../hooks/useDiscardGuard.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useFormRequest } from "../../hooks/useFormRequest.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useRecords } from "../../hooks/useSession.js";
import { createPlaceId, savePlace } from "../../services/placeService.js";

/** Saves the editor's `form` and opens the place's detail, where its alerts are set. */
export function usePlaceSubmission(form, savedPlaceId) {
  const navigation = useNavigation();
  const { firebase } = useRuntime();
  const { formatCoordinate } = useFormatters();
  const [placeId] = useState(() => savedPlaceId ?? createPlaceId(firebase));
  const savedPlace = useRecords("places").find(({ id }) => id === savedPlaceId);
  const geocodedAddress = useAddress(form.getValues("center"));
  const markSaved = useDiscardGuard(form.formState.isDirty);

  return useFormRequest(form, async ({ name, radiusM, center }) => {
    const isUnmoved = savedPlace?.lat === center.lat && savedPlace?.lng === center.lng;
    // A watched member sees this text, so a place with no address is described by its coordinates.
    const address =
      (isUnmoved && savedPlace.address) || geocodedAddress || formatCoordinate(center);
    await savePlace(firebase, {
      placeId,
      name: normalizeText(name),
      ...center,
      radiusM,
      address: address.slice(0, MAX_ADDRESS_LENGTH),
    });
    markSaved();
    if (!navigation.isFocused()) return;
    if (savedPlaceId) navigation.goBack();
    else navigation.replace("PlaceDetail", { placeId });
  });
}
