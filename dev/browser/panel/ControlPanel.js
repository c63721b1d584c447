import "./panel.css";
import { emitPhoneEvent } from "../phoneStore.js";
import BatteryControl from "./BatteryControl.js";
import LoginButtons from "./LoginButtons.js";
import PermissionSelect from "./PermissionSelect.js";
import PositionControl from "./PositionControl.js";
import PushList from "./PushList.js";
import SettingCheckbox from "./SettingCheckbox.js";
import SystemLog from "./SystemLog.js";
import TextCommand from "./TextCommand.js";

const STATUS_LABELS = { undetermined: "Not asked", denied: "Denied" };
const LOCATION_STATUS_LABELS = { ...STATUS_LABELS, whileInUse: "While in use", always: "Always" };
const OTHER_STATUS_LABELS = { ...STATUS_LABELS, granted: "Allowed" };

export default function ControlPanel() {
  return (
    <>
      <section>
        <h2>Test logins</h2>
        <LoginButtons />
      </section>
      <section>
        <h2>Position</h2>
        <PositionControl />
      </section>
      <section>
        <h2>Phone</h2>
        <BatteryControl />
        <SettingCheckbox field="isOnline" label="Online" />
        <SettingCheckbox field="isForeground" label="Foreground" />
        <SettingCheckbox field="isCharging" label="Charging" />
        <SettingCheckbox field="hasMapsApp" label="Maps" />
        <SettingCheckbox field="hasSmsApp" label="SMS" />
        <TextCommand
          label="Text of a QR code"
          buttonLabel="Scan"
          onSubmit={(text) => emitPhoneEvent("scan", text)}
        />
        <TextCommand
          label="Link"
          buttonLabel="Open"
          onSubmit={(url) => emitPhoneEvent("url", url)}
        />
      </section>
      <section>
        <h2>Permissions</h2>
        <PermissionSelect
          field="locationPermission"
          label="Location"
          statusLabels={LOCATION_STATUS_LABELS}
        />
        <PermissionSelect
          field="notificationPermission"
          label="Notifications"
          statusLabels={OTHER_STATUS_LABELS}
        />
        <PermissionSelect
          field="cameraPermission"
          label="Camera"
          statusLabels={OTHER_STATUS_LABELS}
        />
        <SettingCheckbox field="isLocationPrecise" label="Precise location" isSystemSetting />
        <SettingCheckbox
          field="areLocationServicesEnabled"
          label="Location services"
          isSystemSetting
        />
      </section>
      <section>
        <h2>Pushes</h2>
        <PushList />
      </section>
      <section>
        <h2>Handed to the system</h2>
        <SystemLog />
      </section>
    </>
  );
}
