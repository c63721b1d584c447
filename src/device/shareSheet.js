import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

const SHARED_DIRECTORY_NAME = "shared";

export async function shareText(message) {
  const { action } = await Share.share({ message });
  // Android reports `sharedAction` as soon as the sheet opens.
  if (Platform.OS === "android") return "unknown";
  return action === Share.dismissedAction ? "dismissed" : "sent";
}

export async function shareJsonFile(fileName, value) {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(JSON.stringify(value, null, 2));
  try {
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  } finally {
    // On Android, the receiving app may read the file after the sheet has closed.
    if (Platform.OS === "ios") file.delete();
  }
}

export async function deleteSharedFiles() {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
