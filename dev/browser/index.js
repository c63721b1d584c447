import "./preview.css";
import { registerRootComponent } from "expo";
import PreviewPage from "./components/PreviewPage.js";
import { startPhoneScreen } from "./startPhoneScreen.js";

// The page embeds itself with "?screen" in an iframe, so that the app's window dimensions, modals
// and sheets are those of the phone. Browser tests open "?screen" directly.
if (new URLSearchParams(window.location.search).has("screen")) startPhoneScreen();
else registerRootComponent(PreviewPage);
