import { CameraView } from "expo-camera";

const SCANNER_SETTINGS = { barcodeTypes: ["qr"] };

/** Calls `onScan` with a QR code's text, repeatedly while the code stays in view. */
export default function QrScanner({ onScan, style }) {
  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
