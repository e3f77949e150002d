import { existsSync } from 'node:fs';
import path from 'node:path';
import { buildLicenses } from './buildLicenses';
import { buildList } from './buildList';
import { buildManifest } from './buildManifest';
import { CATALOG } from './catalog';
import { buildDailyModels } from './daily/buildDailyModels';
import { buildDefinitions } from './definitions/buildDefinitions';
import { exitWithError } from './exitWithError';
import { PACKAGE_DIRECTORY } from './paths';

const USAGE = 'Usage: npm run dictionaries:build -- DEBIAN_DIRECTORY [TARGET...]';

/** These run after the lists and the manifest, which they may read. */
const DERIVED_TARGETS: Record<string, (debianDirectory: string) => void> = {
  licenses: buildLicenses,
  definitions: buildDefinitions,
  daily: buildDailyModels,
};

const TARGET_NAMES = [...CATALOG.map(({ id }) => id), ...Object.keys(DERIVED_TARGETS)];

function validateArguments(debianDirectory: string | undefined, targets: string[]): void {
  if (debianDirectory === undefined) {
    exitWithError(`${USAGE}\nSee docs/dictionaries.md for how to fetch the sources.`);
  }
  if (!existsSync(path.join(debianDirectory, 'usr/share/dict/scowl'))) {
    exitWithError(
      `DEBIAN_DIRECTORY "${debianDirectory}" has no usr/share/dict/scowl: see docs/dictionaries.md.`,
    );
  }
  if (!existsSync(PACKAGE_DIRECTORY)) {
    exitWithError('The npm sources are missing: run "npm ci --prefix tools/dictionaries/sources".');
  }
  const unknownTarget = targets.find((target) => !TARGET_NAMES.includes(target));
  if (unknownTarget !== undefined) {
    exitWithError(`Unknown TARGET "${unknownTarget}": expected one of ${TARGET_NAMES.join(', ')}.`);
  }
}

function buildTargets(debianDirectory: string, targets: string[]): void {
  for (const definition of CATALOG.filter(({ id }) => targets.includes(id))) {
    console.log(`Building ${definition.id}`);
    buildList(definition, debianDirectory);
  }
  buildManifest();

  for (const [name, buildTarget] of Object.entries(DERIVED_TARGETS)) {
    if (targets.includes(name)) {
      console.log(`Building ${name}`);
      buildTarget(debianDirectory);
    }
  }
}

const [debianDirectory, ...targets] = process.argv.slice(2);
validateArguments(debianDirectory, targets);
buildTargets(debianDirectory, targets.length > 0 ? targets : TARGET_NAMES);
