import type { LexiconInput } from '@word-finder/engine/lexicon';
import { Fragment } from 'react';

import { fakeAds } from '../dev/ads.fake';
import { createLokiDatabase } from '../dev/database.fake';
import { writeBatch } from '../src/database/defineTable';
import { entitlementsTable } from '../src/database/entitlements';
import { saveSettings, type Settings } from '../src/database/settings';
import type { Services } from '../src/services/services';
import { createTestCamera } from './camera.fake';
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
  isSubscriber?: boolean;
  isOnline?: boolean;
  languageTags?: string[];
  services?: Partial<Omit<Services, 'device'>>;
}

export async function createTestServices({
  words = [],
  wordsByDictionary,
  settings = {},
  isSubscriber = false,
  isOnline,
  languageTags,
  services: overrides,
}: TestOptions = {}) {
  const services = {
    ads: fakeAds,
    assets: createFakeAssets({ 'en-tournament': words, ...wordsByDictionary }),
    camera: createTestCamera(),
    coachApi: createFakeCoachApi(),
    crashReporter: { setEnabled: jest.fn(), reportError: jest.fn() },
    database: createLokiDatabase({ isPersistent: false }),
    definitions: fakeDefinitions,
    device: createTestDevice({ isOnline, languageTags }),
    documentPicker: { pickTextFile: async () => null },
    files: createMemoryFileStore(),
    photoLibrary: { pickPhoto: async () => null },
    sheetPresentation: { options: { presentation: 'formSheet' }, Frame: Fragment },
    speech: createTestSpeech(),
    ...overrides,
  } satisfies Services;

  await saveSettings(services.database, settings);
  await writeBatch(services.database, () => [
    entitlementsTable.prepareSave({
      id: 'entitlement',
      subscriptionActive: isSubscriber,
      expiresAt: null,
      packCredits: 0,
      lastSyncedAt: Date.now(),
    }),
  ]);
  return services;
}
