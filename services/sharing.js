import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

// Bluetooth, mail and cloud apps go on reading the file after the share dialog has closed.
const REMOVAL_DELAY_MS = 5 * 60_000;

let removalTimer = null;

const getDirectory = () => new Directory(Paths.cache, "shared");

export const sharing = {
  /** Opens the share dialog for the temporary file at `uri`, or for `bytes`, and removes the file afterwards. */
  async shareFile({ uri, bytes, fileName, mimeType }) {
    clearTimeout(removalTimer);
    const file = new File(getDirectory(), fileName);
    try {
      getDirectory().create({ idempotent: true });
      if (uri) await new File(uri).move(file, { overwrite: true });
      else file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    } finally {
      removalTimer = setTimeout(sharing.removeSharedFiles, REMOVAL_DELAY_MS);
    }
  },

  /** Also called at start-up, for files whose timer ended with the process. */
  removeSharedFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
