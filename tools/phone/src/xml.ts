import { XMLParser } from 'fast-xml-parser';

import { readText } from './appDirectory';

type Attributes = Partial<Record<string, string>>;

/** Returns the attributes of each `tagName` element. Throws if the file is not well-formed. */
export function readXmlElements(filePath: string, tagName: string): Attributes[] {
  const elements: Attributes[] = [];
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    updateTag(name, _path, attributes) {
      if (name === tagName) {
        elements.push(attributes);
      }
      return name;
    },
  });
  parser.parse(readText(filePath), true);
  return elements;
}
