import dataLicenses from '../../../assets/dictionaries/licenses.json';
import softwareNotices from '../../../assets/licenses/software.json';

export interface LicenseNotice {
  name: string;
  usage: 'words' | 'frequency' | 'offensive' | 'definitions' | 'software';
  /** An SPDX identifier. */
  license: string;
  text: string;
}

export function listLicenseNotices(): LicenseNotice[] {
  const licenseTexts: Record<string, string | undefined> = dataLicenses.licenseTexts;

  return [
    ...dataLicenses.sources.map(({ name, usage, license, url, notice }) => ({
      name,
      usage: usage as LicenseNotice['usage'],
      license,
      text: [url, notice, licenseTexts[license]].filter(Boolean).join('\n\n'),
    })),
    ...softwareNotices.map((notice) => ({ ...notice, usage: 'software' as const })),
  ];
}
