import type { Build } from '~/store/api';

import { createAccount, createBuild, createPlan } from '../factories';
import { createFakeServices } from '../fakeServices';

/** Services whose server has `build` and whose account is on the Free or the Builder plan. */
export function createBuildServices(planId: 'free' | 'builder', build: Build = createBuild()) {
  const isPaid = planId === 'builder';
  const plan = createPlan({ id: planId, hasAr: isPaid, hasExport: isPaid });
  const services = createFakeServices({ account: createAccount({ plan }) });
  services.server.stubRoute(`GET /builds/${build.id}`, build);
  services.files.contents.set(String(build.modelUrl), new Uint8Array([1]));
  return services;
}
