import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

const PDF_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

async function shareText(message) {
  await Share.share({ message });
}

async function shareFile({ fileName, mimeType, content }) {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType });
}

async function sharePdf({ fileName, html }) {
  const { uri } = await Print.printToFileAsync({ html, margins: PDF_MARGINS });
  const printedFile = new File(uri);
  const content = await printedFile.bytes();
  printedFile.delete();
  await shareFile({ fileName, mimeType: 'application/pdf', content });
}

/** Deletes the cached copies of the files that `shareFile` and `sharePdf` have shared. */
async function deleteFiles() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export const shareService = { shareText, shareFile, sharePdf, deleteFiles };
