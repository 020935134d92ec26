import AsyncStorage from "@react-native-async-storage/async-storage";
import { BackHandler, TextInput } from "react-native";

import { photos } from "../../services/photos";
import { previewDatePicker } from "./previewDatePicker";
import { previewFilePicker } from "./previewFilePicker";
import { previewFiles } from "./previewFiles";
import { previewLocation } from "./previewLocation";
import { previewNetwork } from "./previewNetwork";
import { previewPrinting, previewSharing } from "./previewSharing";
import { unencryptedSqlite } from "./unencryptedSqlite";

// A phone draws neither a focus outline nor a permanent scroll bar, and its window does not scroll.
// It also keeps the size of a covered screen. With `display: none`, a list would measure its rows as empty and mount all.
const PHONE_CSS = `
  input, textarea { outline: none }
  * { scrollbar-width: none }
  html, body, #root { overflow: clip }
  [aria-hidden="true"][style*="display: none"] { display: flex !important; content-visibility: hidden; pointer-events: none }
`;

// A browser scrolls a clipping view to reveal a focused input in a sheet that is still opening; a phone does not.
function resetClippedScroll({ target }) {
  if (target instanceof Element && getComputedStyle(target).overflowY === "hidden") {
    target.scrollTop = 0;
  }
}

function prepareBrowser() {
  document.addEventListener("scroll", resetClippedScroll, { capture: true });
  // The browser has no back button to handle, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove() {} });
  // BottomSheetTextInput calls this function, which react-native-web lacks.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  document.head.insertAdjacentHTML("beforeend", `<style>${PHONE_CSS}</style>`);
}

/** Returns the services that the browser preview replaces. */
export function createPreviewStandIns() {
  prepareBrowser();
  return {
    datePicker: previewDatePicker,
    filePicker: previewFilePicker,
    files: previewFiles,
    location: previewLocation,
    network: previewNetwork,
    photos: { ...photos, removePickedFiles() {} },
    printing: previewPrinting,
    secureStorage: AsyncStorage,
    sharing: previewSharing,
    sqlite: unencryptedSqlite,
  };
}
