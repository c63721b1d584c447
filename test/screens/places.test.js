import { screen } from "@testing-library/react-native";
import { buildError, buildList, buildPlace, buildRefusal } from "../support/records.js";
import {
  emitEvent,
  enterText,
  getButton,
  getSwitch,
  openTab,
  pressButton,
  queryButton,
  runAction,
  selectRadio,
  setSwitch,
} from "./support/actions.js";
import { launchApp } from "./support/launchApp.js";

const TWENTY_PLACES = buildList(20, (index) => buildPlace({ id: `p${index}`, name: `P${index}` }));

async function openPlaces(options, buttonName) {
  const app = await launchApp(options);
  await openTab("Places");
  if (buttonName) await pressButton(buttonName);
  return app;
}

describe("Places", () => {
  test("lists the radius and the alert count", async () => {
    const alert = { id: "a", placeId: "home", memberId: "mom", onArrive: true, onLeave: true };
    await openPlaces({ records: { places: [buildPlace()], placeAlerts: [alert] } });
    expect(getButton("Home")).toHaveTextContent(/150 m · 2 alerts/);
  });

  test("explains the limit of 20 places", async () => {
    await openPlaces({ records: { places: TWENTY_PLACES } });
    expect(screen.getByText(/You have 20 places/)).toBeOnTheScreen();
    expect(getButton("Add place")).toBeDisabled();
  });
});

describe("place editor", () => {
  const openEditor = (options) => openPlaces(options, "Add place");
  const getCircle = () => screen.getByTestId("map-circle");
  const getSavedPlaces = ({ backend }) => backend.getRequests("savePlace").flat();

  async function savePlace(name = "Gym") {
    await enterText("Place name", name);
    await pressButton("Save place");
  }

  async function searchAddress() {
    await enterText("Search an address", "9 Oak St");
    await emitEvent(screen.getByLabelText("Search an address"), "submitEditing");
  }

  test("moves to the current location on request", async () => {
    const app = await openEditor();
    app.state.position = { lat: 41, lng: -74 };
    await pressButton("Use my current location");
    await savePlace();
    expect(getSavedPlaces(app)).toMatchObject([{ lat: 41, lng: -74 }]);
  });

  test("describes a place with no address by its coordinates", async () => {
    const app = await openEditor({ address: null });
    await savePlace();
    expect(getSavedPlaces(app)).toMatchObject([{ address: "40.00000, -75.00000" }]);
  });

  test("defaults to the user's position, its address and 150 m", async () => {
    const app = await openEditor();
    await savePlace(" Mum's & Dad's ");
    expect(getSavedPlaces(app)).toMatchObject([
      { name: "Mum's & Dad's", lat: 40, lng: -75, radiusM: 150, address: "1563 Page St" },
    ]);
  });

  test("normalizes the longitude of a long press", async () => {
    const app = await openEditor();
    await emitEvent(screen.getByLabelText("Map"), "longPress", { lat: 53, lng: -367.8 });
    await savePlace();
    expect(getSavedPlaces(app)).toMatchObject([{ lat: 53, lng: expect.closeTo(-7.8, 9) }]);
  });

  test("draws the radius while the slider moves", async () => {
    await openEditor();
    await emitEvent(screen.getByLabelText(/^Radius/), "valueChange", 500);
    expect(getCircle()).toHaveProp("radiusM", 500);
  });

  test("cannot save without a position", async () => {
    await openEditor({ locationPermission: { status: "denied" } });
    expect(getButton("Save place")).toBeDisabled();
  });

  test("refuses a name of 41 characters", async () => {
    const app = await openEditor();
    await savePlace("x".repeat(41));
    expect(screen.getByRole("alert")).toHaveTextContent("Use 40 characters or fewer.");
    expect(getSavedPlaces(app)).toEqual([]);
  });

  test("moves to the result of a search", async () => {
    await openEditor({ addressResults: [{ lat: 52.52, lng: 13.405 }] });
    await searchAddress();
    expect(getCircle().props.center).toMatchObject({ lat: 52.52, lng: expect.closeTo(13.405, 9) });
  });

  test("explains a search without results", async () => {
    await openEditor();
    await searchAddress();
    expect(screen.getByText(/No match for “9 Oak St”/)).toBeOnTheScreen();
  });

  test("suggests a long press if the search fails", async () => {
    const { device } = await openEditor();
    jest.spyOn(device.geocoder, "searchAddress").mockRejectedValue(buildError("rate-limited"));
    await searchAddress();
    expect(screen.getByText(/You can long-press the map instead/)).toBeOnTheScreen();
  });

  test("repeats the same request, id included, after a failure", async () => {
    const app = await openEditor();
    app.backend.services.savePlace.mockRejectedValueOnce(buildError("functions/unavailable"));
    await savePlace();
    expect(screen.getByText(/Couldn’t reach Porchlight/)).toBeOnTheScreen();
    await pressButton("Save place");
    const [firstRequest, secondRequest] = getSavedPlaces(app);
    expect(secondRequest).toEqual(firstRequest);
  });

  test("opens the saved place without a discard question", async () => {
    const app = await openEditor();
    await savePlace();
    const [{ placeId }] = getSavedPlaces(app);
    await runAction(() => app.backend.setRecords({ places: [buildPlace({ id: placeId })] }));
    expect(getButton("Delete place")).toBeOnTheScreen();
    expect(app.getCalls("confirmAction")).toEqual([]);
  });

  test("keeps typed input unless the user agrees to discard it", async () => {
    const app = await openEditor({ confirmResult: false });
    await enterText("Place name", "Gym");
    await pressButton("Back");
    expect(screen.getByLabelText("Place name")).toHaveDisplayValue("Gym");
    app.state.confirmResult = true;
    await pressButton("Back");
    expect(screen.queryByLabelText("Place name")).not.toBeOnTheScreen();
  });

  test("closes without a question if nothing changed", async () => {
    await openEditor({ confirmResult: false });
    await pressButton("Back");
    expect(screen.queryByLabelText("Place name")).not.toBeOnTheScreen();
  });
});

describe("place detail", () => {
  const ARRIVE_SWITCH = "Alert when Ana Reyes arrives";
  const LEAVE_SWITCH = "Alert when Ana Reyes leaves";
  const openDetail = () => openPlaces({ records: { places: [buildPlace()] } }, "Home");

  test("sends two quick alert changes in sequence, and loses neither", async () => {
    const { backend } = await openDetail();
    const firstRequest = backend.deferRequest("setPlaceAlert");
    await setSwitch(ARRIVE_SWITCH, true);
    await setSwitch(LEAVE_SWITCH, true);
    expect(backend.getRequests("setPlaceAlert")).toHaveLength(1);
    await runAction(firstRequest.resolve);
    expect(backend.getRequests("setPlaceAlert").flat()).toEqual([
      { placeId: "home", memberId: "mom", onArrive: true, onLeave: false },
      { placeId: "home", memberId: "mom", onArrive: true, onLeave: true },
    ]);
  });

  test("shows an alert change at once, and reverts it on a failure", async () => {
    const { backend } = await openDetail();
    const request = backend.deferRequest("setPlaceAlert");
    await setSwitch(ARRIVE_SWITCH, true);
    expect(getSwitch(ARRIVE_SWITCH)).toBeChecked();
    await runAction(() => request.reject(buildRefusal("not-connected")));
    expect(getSwitch(ARRIVE_SWITCH)).not.toBeChecked();
    expect(screen.getByText("That person is no longer in your circle.")).toBeOnTheScreen();
  });

  test("saves an edit under the same id", async () => {
    const { backend } = await openDetail();
    await pressButton("Edit place");
    await selectRadio("Work");
    await pressButton("Save place");
    expect(backend.getRequests("savePlace")).toMatchObject([[{ placeId: "home", name: "Work" }]]);
  });

  test("returns to the list after a deletion", async () => {
    const { backend } = await openDetail();
    backend.services.deletePlace.mockImplementation(async () => backend.setRecords({ places: [] }));
    await pressButton("Delete place");
    expect(screen.getByText("No places yet")).toBeOnTheScreen();
  });

  test("returns to the list on Back if another device deleted the place during an edit", async () => {
    const { backend } = await openDetail();
    await pressButton("Edit place");
    await runAction(() => backend.setRecords({ places: [] }));
    await pressButton("Back");
    expect(screen.getByText("No places yet")).toBeOnTheScreen();
  });
});

describe("Nearby", () => {
  const points = [
    { name: "Oak Park", category: "park", lat: 40.01, lng: -75 },
    { name: "Corner Cafe", category: "food", lat: 40.001, lng: -75 },
  ];
  const openNearby = (options) => openPlaces({ points, ...options }, "Nearby");

  test("lists only the chosen category, with distances", async () => {
    await openNearby();
    await selectRadio("Parks");
    expect(getButton("Oak Park")).toHaveTextContent(/0\.7 mi/);
    expect(queryButton("Corner Cafe")).not.toBeOnTheScreen();
  });

  test("offers the maps app for an empty category", async () => {
    const app = await openNearby();
    await selectRadio("Health");
    await pressButton("Search in your maps app");
    expect(app.getCalls("openSearch")).toEqual([[{ query: "hospitals", lat: 40, lng: -75 }]]);
  });

  test("loads once the location permission is granted", async () => {
    await openNearby({ locationPermission: { status: "undetermined" } });
    await pressButton("Allow location");
    expect(getButton("Oak Park")).toBeOnTheScreen();
  });

  test("loads on Retry after the OS had no position", async () => {
    const app = await openNearby({ position: null });
    app.state.position = { lat: 40, lng: -75 };
    await pressButton("Retry");
    expect(getButton("Oak Park")).toBeOnTheScreen();
  });

  test("saves a point as a place", async () => {
    const { backend } = await openNearby();
    await pressButton("Oak Park");
    await pressButton("Save as place");
    await pressButton("Save place");
    expect(backend.getRequests("savePlace")).toMatchObject([[{ name: "Oak Park", lat: 40.01 }]]);
  });

  test("opens directions to a point", async () => {
    const app = await openNearby();
    await pressButton("Oak Park");
    await pressButton(/^Navigate/);
    expect(app.getCalls("openDirections")).toMatchObject([[{ lat: 40.01 }]]);
  });

  test("cannot save a point at the limit of 20 places", async () => {
    await openNearby({ records: { places: TWENTY_PLACES } });
    await pressButton("Oak Park");
    expect(getButton("Save as place")).toBeDisabled();
  });
});
