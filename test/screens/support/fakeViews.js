import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { Pressable, Switch, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const fitCoordinates = jest.fn();

function MapView({ ref, onReady, ...props }) {
  const reportReady = useEffectEvent(onReady);
  useImperativeHandle(ref, () => ({ fitCoordinates }));
  useEffect(() => reportReady(), []);
  return <View {...props} />;
}

function MapMarker(props) {
  return props.onPress ? <Pressable role="button" {...props} /> : <View accessible {...props} />;
}

/** The components of `device`. Each passes its props to a host view, where tests can read them. */
export const fakeViews = {
  MapView,
  MapMarker,
  MapCircle: (props) => <View testID="map-circle" {...props} />,
  QrScanner: (props) => <View testID="qr-scanner" {...props} />,
  SafeAreaProvider: (props) => <SafeAreaProvider initialMetrics={PHONE_METRICS} {...props} />,
  // Testing Library reads `value` from the host view of iOS, but not from that of Android.
  Switch: (props) => <Switch accessible aria-checked={props.value} {...props} />,
};
