import path from 'node:path';

export const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
