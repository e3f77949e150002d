import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../../apps/mobile/package.json';

interface SoftwareNotice {
  name: string;
  license: string;
  text: string;
}

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile/assets');
const FONT_NAMES = ['Figtree', 'Fraunces'];

function readFontNotice(name: string): SoftwareNotice {
  const text = readFileSync(path.join(ASSET_DIRECTORY, `fonts/${name}-OFL.txt`), 'utf8');
  return { name, license: 'OFL-1.1', text };
}

function readPackageNotice(name: string): SoftwareNotice {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const { license, homepage } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readFileSync(path.join(directory, fileName), 'utf8')
    : `${license}\n\n${homepage}`;
  return { name, license, text };
}

const packageNames = Object.keys(dependencies).filter((name) => !name.startsWith('@word-finder/'));
const notices = [...FONT_NAMES.map(readFontNotice), ...packageNames.map(readPackageNotice)];
writeFileSync(
  path.join(ASSET_DIRECTORY, 'licenses/software.json'),
  `${JSON.stringify(notices, null, 2)}\n`,
);
