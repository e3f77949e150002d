import { describe } from 'node:test';

import { registerAndroidChecks } from './androidProject';
import { registerBundleChecks } from './bundle';
import { registerCodegenChecks } from './codegen';
import { registerIosChecks } from './iosProject';
import { registerLinkingChecks } from './linking';
import { registerReleaseChecks } from './releaseSettings';
import { registerSqliteChecks } from './sqlite';
import { registerSyntaxChecks } from './syntax';

const STEPS: Record<string, () => void> = {
  ios: registerIosChecks,
  android: registerAndroidChecks,
  syntax: registerSyntaxChecks,
  linking: registerLinkingChecks,
  codegen: registerCodegenChecks,
  sqlite: registerSqliteChecks,
  'bundle-ios': () => registerBundleChecks('ios'),
  'bundle-android': () => registerBundleChecks('android'),
  release: registerReleaseChecks,
};

// `release` fails until app.json holds the publisher's own accounts.
const DEFAULT_STEP_NAMES = Object.keys(STEPS).filter((stepName) => stepName !== 'release');

const requestedStepNames = process.argv.slice(2);
const unknownStepName = requestedStepNames.find((stepName) => !Object.hasOwn(STEPS, stepName));
if (unknownStepName !== undefined) {
  console.error(`Unknown step "${unknownStepName}": expected ${Object.keys(STEPS).join(', ')}.`);
  process.exit(2);
}

for (const stepName of requestedStepNames.length > 0 ? requestedStepNames : DEFAULT_STEP_NAMES) {
  describe(stepName, STEPS[stepName]);
}
