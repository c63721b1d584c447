import { useStore } from "zustand";
import { DEMO_PLACES, PARK } from "../../demo/geography.js";
import { phoneStore } from "../phoneStore.js";

const PRESETS = [...Object.values(DEMO_PLACES), PARK];
const FIELDS = [
  { name: "lat", label: "Latitude", min: -90, max: 90 },
  { name: "lng", label: "Longitude", min: -180, max: 180 },
  { name: "accuracyM", label: "Accuracy (m)", min: 0 },
];

function updatePosition(changes) {
  phoneStore.setState(({ position }) => ({ position: { ...position, ...changes } }));
}

function submitPosition(formData) {
  updatePosition(Object.fromEntries(FIELDS.map(({ name }) => [name, Number(formData.get(name))])));
}

export default function PositionControl() {
  const position = useStore(phoneStore, (state) => state.position);
  return (
    <>
      {PRESETS.map(({ name, coordinate }) => (
        <button key={name} onClick={() => updatePosition(coordinate)}>
          {name}
        </button>
      ))}
      <form key={JSON.stringify(position)} action={submitPosition}>
        {FIELDS.map(({ label, ...inputProps }) => (
          <label key={label} className="stacked">
            {label}
            <input
              {...inputProps}
              type="number"
              step="any"
              defaultValue={position[inputProps.name]}
              required
            />
          </label>
        ))}
        <button>Move</button>
      </form>
    </>
  );
}
