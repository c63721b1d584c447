import { Platform } from "react-native";

// Each branch has modules that throw on the other platform, so only one may be evaluated.
if (Platform.OS === "web") require("./browser/index.js");
else require("./phone.js");
