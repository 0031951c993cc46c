import type { Services } from '../../services/Services';
import { createBrowserFiles } from '../browserFiles';
import type { FakeServices } from '../createFakeServices';
import { chooseBrowserFile } from '../documents/chooseBrowserFile';
import { createFakeDocuments } from '../documents/fakeDocuments';

/** Replaces the fakes that only a script can drive with stand-ins that a person can use in the browser. */
export function withBrowserServices(fakes: FakeServices): Services {
  const { documentPicker, textExtractor } = createFakeDocuments(chooseBrowserFile);
  return { ...fakes, documentPicker, textExtractor, files: createBrowserFiles() };
}
