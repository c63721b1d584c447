const LONG_PRESS_DURATION_MS = 500;

/** Reports presses on `map` outside its markers, until the map is removed. */
export function attachPressListeners(map, { onPress, onLongPress }) {
  let timer;
  let wasLongPress = false;
  const isOnCanvas = (event) => event.originalEvent.target === map.getCanvas();

  function startTimer(event) {
    clearTimeout(timer);
    wasLongPress = false;
    if (!isOnCanvas(event)) return;
    timer = setTimeout(() => {
      wasLongPress = true;
      onLongPress({ lat: event.lngLat.lat, lng: event.lngLat.lng });
    }, LONG_PRESS_DURATION_MS);
  }

  for (const type of ["mousedown", "touchstart"]) map.on(type, startTimer);
  for (const type of ["mouseup", "touchend", "dragstart", "remove"]) {
    map.on(type, () => clearTimeout(timer));
  }
  map.on("click", (event) => {
    if (isOnCanvas(event) && !wasLongPress) onPress();
  });
}
