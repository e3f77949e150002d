import { createHash } from 'node:crypto';

import type { ErrorCode, ScanRequest, ScanResponse } from '@word-finder/contract';

import { ApiError } from '../apiError';
import { readBalance } from '../credits/balance';
import { hashInstallId } from '../credits/installs';
import { getLocalDay } from '../credits/localDay';
import { admitScan, failScan, settleScan, type Scan } from '../credits/scanLedger';
import type { ScanResult } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { refreshExpiredSubscriptions } from '../purchases/purchaseRefresh';
import { MAX_IMAGE_PIXELS, validateImage } from '../recognition/imageValidation';
import type { RefusalReason } from '../recognition/recognitionResult';
import type { RecognitionTask } from './recognitionPool';

const REFUSAL_ERRORS: Record<RefusalReason, [code: ErrorCode, message: string]> = {
  unsupportedFormat: ['invalid_image', 'imageBase64 is not a JPEG, PNG or WebP file in base64.'],
  corruptImage: ['invalid_image', 'imageBase64 holds a corrupt image.'],
  imageTooLarge: [
    'request_too_large',
    `imageBase64 exceeds the limit of ${MAX_IMAGE_PIXELS} pixels.`,
  ],
  noBoard: ['no_board', 'The image shows no board.'],
  boardCutOff: ['board_cut_off', 'Part of the board is outside the image.'],
  tooBlurred: ['too_blurred', 'The image is too blurred.'],
};

/** Recognizes the image of `request` and charges one credit, once and only on success. */
export async function performScan(
  dependencies: Dependencies,
  request: ScanRequest,
): Promise<ScanResponse> {
  const { database } = dependencies;
  const imageBytes = Buffer.from(request.imageBase64, 'base64');
  const refusalReason = await validateImage(imageBytes);
  if (refusalReason) {
    throw new ApiError(...REFUSAL_ERRORS[refusalReason]);
  }

  const installHash = hashInstallId(request.installId);
  const scan: Scan = {
    key: { installHash, requestId: request.requestId },
    imageHash: createHash('sha256').update(imageBytes).digest('hex'),
    localDate: getLocalDay(request.utcOffsetMinutes).localDate,
  };
  await refreshExpiredSubscriptions(dependencies, installHash);
  const storedResult = await admitScan(database, scan);
  const result =
    storedResult ??
    (await completeScan(dependencies, scan, { imageBytes, language: request.language }));

  return { ...result, balance: await readBalance(database, installHash, request.utcOffsetMinutes) };
}

async function completeScan(
  { database, recognizer }: Dependencies,
  scan: Scan,
  task: RecognitionTask,
): Promise<ScanResult> {
  try {
    const recognition = await recognizer.recognizeBoard(task);
    if (recognition.status === 'refused') {
      throw new ApiError(...REFUSAL_ERRORS[recognition.reason]);
    }
    return await settleScan(database, scan, recognition.board);
  } catch (error) {
    await failScan(database, scan.key);
    throw error;
  }
}
