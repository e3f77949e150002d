import type { Balance } from '@word-finder/contract';
import type { LexiconInput } from '@word-finder/engine/lexicon';
import { Fragment } from 'react';

import { createFakeAds } from '../dev/ads.fake';
import { createLokiDatabase } from '../dev/database.fake';
import { saveBalance } from '../src/database/balance';
import { saveSettings, type Settings } from '../src/database/settings';
import type { Billing } from '../src/services/billing';
import type { CoachApi } from '../src/services/coachApi';
import type { Services } from '../src/services/services';
import { createBalance, createFakeBilling } from './billing.fake';
import { createTestCamera, TEST_PHOTO } from './camera.fake';
import { createFakeCoachApi } from './coachApi.fake';
import { fakeDefinitions } from './definitions.fake';
import { createTestDevice } from './device.fake';
import { createTestSpeech } from './speech.fake';
import { createFakeAssets, createMemoryFileStore } from './storage.fake';

export interface TestOptions {
  /** The words of the default English dictionary. */
  words?: readonly LexiconInput[];
  wordsByDictionary?: Record<string, readonly LexiconInput[]>;
  settings?: Partial<Settings>;
  balance?: Partial<Balance>;
  isSubscriber?: boolean;
  isOnline?: boolean;
  languageTags?: string[];
  billing?: Partial<Billing>;
  coachApi?: Partial<CoachApi>;
  services?: Partial<Omit<Services, 'device'>>;
}

export async function createTestServices(options: TestOptions = {}) {
  const database = createLokiDatabase({ isPersistent: false });
  const balance = createBalance({
    subscriptionActive: options.isSubscriber ?? false,
    ...options.balance,
  });
  await saveSettings(database, options.settings ?? {});
  await saveBalance(database, balance);

  return {
    ads: createFakeAds(() => true),
    assets: createFakeAssets({
      'en-tournament': options.words ?? [],
      ...options.wordsByDictionary,
    }),
    billing: { ...createFakeBilling(database, balance), ...options.billing },
    camera: createTestCamera(),
    coachApi: { ...createFakeCoachApi(balance), ...options.coachApi },
    crashReporter: { setEnabled: jest.fn(), reportError: jest.fn() },
    database,
    definitions: fakeDefinitions,
    device: createTestDevice(options),
    documentPicker: { pickTextFile: async () => null },
    files: createMemoryFileStore(),
    photoLibrary: { pickPhoto: async () => TEST_PHOTO },
    sheetPresentation: { options: { presentation: 'formSheet' }, Frame: Fragment },
    speech: createTestSpeech(),
    ...options.services,
  } satisfies Services;
}
