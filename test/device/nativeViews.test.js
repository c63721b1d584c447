import { act, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import NativeMapView, { Marker } from "react-native-maps";
import MapMarker from "../../src/device/MapMarker.js";
import MapView from "../../src/device/MapView.js";
import QrScanner from "../../src/device/QrScanner.js";

jest.mock("expo-camera", () => ({ CameraView: "CameraView" }));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "NativeMap",
  Marker: "Marker",
}));

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 400, height: 800 } } };
const REGION = { latitude: 60, longitude: 10, latitudeDelta: 0.04, longitudeDelta: 0.04 };
const EDGE_PADDING = { top: 100, right: 40, bottom: 340, left: 40 };

const nativeHandle = { fitToCoordinates: jest.fn(), redraw: jest.fn() };
const renderNative = (element) => render(element, { createNodeMock: () => nativeHandle });
const getProps = (type) => screen.UNSAFE_getByType(type).props;
const emitMapEvent = (name, event) => act(() => getProps(NativeMapView)[name](event));

function renderReadyMap(props) {
  renderNative(<MapView initialCenter={null} isDark={false} {...props} />);
  emitMapEvent("onLayout", LAYOUT_EVENT);
  emitMapEvent("onMapReady");
}

beforeEach(() => jest.clearAllMocks());

describe("MapView", () => {
  test("is ready only once it is both created and laid out", () => {
    const onReady = jest.fn();
    renderNative(<MapView initialCenter={null} onReady={onReady} />);

    emitMapEvent("onMapReady");
    expect(onReady).not.toHaveBeenCalled();

    emitMapEvent("onLayout", LAYOUT_EVENT);
    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test("bottomInset does not add to the padding of a fit", () => {
    const ref = createRef();
    renderReadyMap({ ref, bottomInset: 300 });

    ref.current.fitCoordinates([{ lat: 40, lng: -75 }], {
      edgePadding: EDGE_PADDING,
      isAnimated: true,
    });

    const [, { edgePadding }] = nativeHandle.fitToCoordinates.mock.lastCall;
    expect(edgePadding.bottom + getProps(NativeMapView).mapPadding.bottom).toBe(340);
  });

  test("a long press at longitude -367.8 is reported at -7.8", () => {
    const onLongPress = jest.fn();
    renderReadyMap({ onLongPress });

    emitMapEvent("onLongPress", {
      nativeEvent: { coordinate: { latitude: 40, longitude: -367.8 } },
    });

    expect(onLongPress).toHaveBeenCalledWith({ lat: 40, lng: expect.closeTo(-7.8) });
  });

  test.each([
    ["press", 1],
    ["marker-press", 0],
  ])("a %s calls onPress %i times", (action, expectedCount) => {
    const onPress = jest.fn();
    renderReadyMap({ onPress });

    emitMapEvent("onPress", { nativeEvent: { action } });

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });

  test("a camera move reports meters per point", () => {
    const onScaleChange = jest.fn();
    renderReadyMap({ onScaleChange });

    emitMapEvent("onRegionChangeComplete", REGION);

    expect(onScaleChange).toHaveBeenCalledWith(expect.closeTo(5.56));
  });

  test("a theme change recreates only Android's map, at the same region", () => {
    renderReadyMap();
    const { initialRegion } = getProps(NativeMapView);
    emitMapEvent("onRegionChangeComplete", REGION);

    screen.rerender(<MapView initialCenter={null} isDark />);

    expect(getProps(NativeMapView)).toMatchObject({
      userInterfaceStyle: "dark",
      initialRegion: Platform.select({ ios: initialRegion, android: REGION }),
    });
  });
});

describe("MapMarker", () => {
  const createMarker = (redrawKey) => (
    <MapMarker
      coordinate={{ lat: 40, lng: -75 }}
      width={80}
      height={60}
      anchorY={1}
      accessibilityLabel="Maya, Now"
      redrawKey={redrawKey}
    />
  );

  async function renderMarker({ isScreenReaderEnabled = false } = {}) {
    const screenReaderStatus = Promise.resolve(isScreenReaderEnabled);
    AccessibilityInfo.isScreenReaderEnabled.mockReturnValue(screenReaderStatus);
    renderNative(createMarker("now"));
    await act(() => screenReaderStatus);
  }

  test("has no title, and so no callout, without a screen reader", async () => {
    await renderMarker();

    expect(getProps(Marker).title).toBeUndefined();
  });

  test("has its label as the title under a screen reader", async () => {
    await renderMarker({ isScreenReaderEnabled: true });

    expect(getProps(Marker).title).toBe("Maya, Now");
  });

  test("gains its title when a screen reader starts", async () => {
    await renderMarker();
    const [, notifyChange] = AccessibilityInfo.addEventListener.mock.calls.findLast(
      ([eventName]) => eventName === "screenReaderChanged",
    );

    act(() => notifyChange(true));

    expect(getProps(Marker).title).toBe("Maya, Now");
  });

  test("anchorY 1 puts the bottom edge at the coordinate on both maps", async () => {
    await renderMarker();

    expect(getProps(Marker)).toMatchObject({
      anchor: { x: 0.5, y: 1 },
      centerOffset: { x: 0, y: -30 },
    });
  });

  test.each([
    ["now", 0],
    ["2 min", 1],
  ])("redrawKey going from now to %s redraws %i times", async (redrawKey, expectedCount) => {
    await renderMarker();
    nativeHandle.redraw.mockClear();

    screen.rerender(createMarker(redrawKey));

    expect(nativeHandle.redraw).toHaveBeenCalledTimes(expectedCount);
  });
});

test("QrScanner delivers the text of a scanned code", () => {
  const onScan = jest.fn();
  renderNative(<QrScanner onScan={onScan} />);

  getProps(CameraView).onBarcodeScanned({ type: "qr", data: "porchlight://i/K7QM4XPD" });

  expect(onScan).toHaveBeenCalledWith("porchlight://i/K7QM4XPD");
});
