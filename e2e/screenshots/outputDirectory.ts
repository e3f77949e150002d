import path from 'node:path';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
