import { createDefinitions, type Definitions } from '@word-finder/engine/definitions';

import type { Assets } from './storage';

export function createBundledDefinitions(assets: Assets): Definitions {
  return createDefinitions(async (path) => {
    const binary = atob(await assets.readBase64(path));
    const bytes = new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
    return new TextDecoder().decode(bytes);
  });
}
