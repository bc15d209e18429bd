import { File, Paths } from 'expo-file-system';
import { type FilePrintResult, printToFileAsync } from 'expo-print';

import type { LengthUnit } from '@/domain/roomSize';
import { buildEstimateFileName, buildEstimateHtml, type NamedEstimate } from '@/utils/estimateDocument';

import { shareFile } from './sharing';

const A4_SIZE_POINTS = { width: 595, height: 842 };

export async function shareEstimatePdf(estimate: NamedEstimate, lengthUnit: LengthUnit): Promise<void> {
  const printResult: FilePrintResult | undefined = await printToFileAsync({
    html: buildEstimateHtml(estimate, lengthUnit, new Date()),
    ...A4_SIZE_POINTS,
  });
  // In a browser, expo-print opens the print dialog and returns no file.
  if (!printResult) return;

  // expo-print names the file with a UUID, which the recipient would see.
  const namedFile = new File(Paths.cache, buildEstimateFileName(estimate.name));
  await new File(printResult.uri).move(namedFile, { overwrite: true });
  await shareFile(namedFile.uri, { mimeType: 'application/pdf', title: estimate.name });
}
