import type { Services } from '../../services/Services';
import { createBrowserFiles } from '../browserFiles';
import type { FakeServices } from '../createFakeServices';

/** Replaces the fakes that only a script can drive with stand-ins that a person can use in the browser. */
export function withBrowserServices(fakes: FakeServices): Services {
  return { ...fakes, files: createBrowserFiles() };
}
