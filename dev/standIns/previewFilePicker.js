import { getDocumentAsync } from "expo-document-picker";

export const previewFilePicker = {
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) return null;
    const [{ name, size, file }] = assets;
    return { name, size, formDataValue: file, remove() {} };
  },
};
