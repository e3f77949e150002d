import path from 'node:path';

const WORKSPACE_DIRECTORY = path.join(__dirname, '..');

export const OUTPUT_DIRECTORY = path.join(
  WORKSPACE_DIRECTORY,
  '../../apps/mobile/assets/dictionaries',
);
export const PACKAGE_DIRECTORY = path.join(WORKSPACE_DIRECTORY, 'sources/node_modules');
export const REVIEW_DIRECTORY = path.join(WORKSPACE_DIRECTORY, 'review');
