import { readdirSync } from 'node:fs';
import path from 'node:path';

/**
 * Returns the sorted absolute paths of the files under `directory` that end with `suffix` and whose relative path
 * matches the regular expression `pattern`, ignoring case. Throws when there is none.
 */
export function findFiles(directory: string, suffix: string, pattern = ''): string[] {
  const filter = new RegExp(pattern, 'i');
  const relativePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(
    (relativePath) => relativePath.endsWith(suffix) && filter.test(relativePath),
  );
  if (relativePaths.length === 0) throw new Error(`No *${suffix} file under ${directory} matches ${filter}`);
  return relativePaths.sort().map((relativePath) => path.join(directory, relativePath));
}
