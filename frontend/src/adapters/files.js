import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

export const files = {
  /** Any file may be picked: mail and storage apps give CSV files many different types. */
  async pick() {
    const { canceled, assets } = await DocumentPicker.getDocumentAsync();
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, readBytes: () => file.bytes() };
  },

  async share({ name, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await Sharing.shareAsync(file.uri, CSV);
  },
};
