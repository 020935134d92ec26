import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export const filePicker = {
  /**
   * Returns `{ name, size, formDataValue, remove }`, or null if the user cancels. `remove` deletes the picker's copy.
   * Every type is offered, because Android's file providers disagree on the type of a CSV file.
   */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const [{ uri, name, size }] = assets;
    const copy = new File(uri);
    return {
      name,
      size,
      formDataValue: { uri, name: "upload", type: "application/octet-stream" },
      remove: () => copy.exists && copy.delete(),
    };
  },
};
