import { type APIRequestContext, expect } from '@playwright/test';

import type {
  Build,
  BuildFailure,
  BuildStage,
  PlanId,
  ProfileUpdateInput,
  SessionTokens,
  UpdateBuildApiArg,
} from '~/store/api';

export interface TestUser extends SessionTokens {
  id: string;
  handle: string;
  displayName: string;
  email: string;
  password: string;
}

/** How the worker treats a user's jobs. Setting another mode releases the jobs on `hold`. */
export interface GeneratorSettings {
  mode: 'real' | 'fake' | 'fail' | 'hold';
  delayMs?: number;
  stage?: BuildStage;
  failure?: Pick<BuildFailure, 'code' | 'angle'>;
}

interface UserAllowance {
  plan?: PlanId;
  modelsUsed?: number;
}

export interface NewUser extends UserAllowance, Partial<ProfileUpdateInput> {
  isModerator?: boolean;
  hasProfile?: boolean;
  generator?: GeneratorSettings;
}

/** `sample` names a directory of server/dev/samples. */
type NewJob = UpdateBuildApiArg['body'] & { sample?: string };

export type NewBuild = NewJob &
  Partial<
    Pick<
      Build,
      'isPublished' | 'showPhotos' | 'allowExport' | 'hidden' | 'createdAt' | 'publishedAt'
    >
  >;

/** Method and path, such as `POST /collections`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

/** Arranges and inspects the server's state. All tests of a run share one database. */
export class Backend {
  constructor(
    private readonly request: APIRequestContext,
    private readonly apiUrl: string
  ) {}

  /** Defaults to the Free plan and a profile with a unique handle. */
  createUser(values: NewUser = {}): Promise<TestUser> {
    return this.sendRequest(null, 'POST /dev/users', values);
  }

  updateUser(user: TestUser, changes: UserAllowance & { planExpiresAt?: string }): Promise<void> {
    return this.sendRequest(null, `PATCH /dev/users/${user.id}`, changes);
  }

  setGenerator(user: TestUser, settings: GeneratorSettings): Promise<void> {
    return this.sendRequest(null, `PUT /dev/users/${user.id}/generator`, settings);
  }

  /**
   * Inserts a ready build without charging the quota. Its model is a single brick, unless `sample`
   * selects a real model, which is generated on first use and then cached.
   */
  createReadyBuild(owner: TestUser, values: NewBuild = {}): Promise<Build> {
    return this.sendRequest(null, 'POST /dev/builds', { ...values, ownerId: owner.id });
  }

  async createReadyBuilds(owner: TestUser, valueList: NewBuild[]): Promise<Build[]> {
    const builds = valueList.map((values) => ({ ...values, ownerId: owner.id }));
    const batch = await this.sendRequest<{ items: Build[] }>(null, 'POST /dev/builds/batch', {
      builds,
    });
    return batch.items;
  }

  /** Uploads sample photos and creates a job, as the app does. */
  createQueuedBuild(owner: TestUser, values: NewJob = {}): Promise<Build> {
    return this.sendRequest(null, 'POST /dev/jobs', { ...values, ownerId: owner.id });
  }

  /** Resolves once the job has failed, and leaves the owner's generator in `fail` mode. */
  async createFailedBuild(
    owner: TestUser,
    failure: GeneratorSettings['failure'],
    values: NewJob = {}
  ): Promise<Build> {
    await this.setGenerator(owner, { mode: 'fail', failure });
    const build = await this.createQueuedBuild(owner, values);
    await this.waitForStatus(owner, build.id, 'failed');
    return build;
  }

  async waitForStatus(
    owner: TestUser,
    buildId: string,
    expectedStatus: Build['status']
  ): Promise<void> {
    const getBuild = (): Promise<Build> => this.sendRequest(owner, `GET /builds/${buildId}`);
    await expect.poll(getBuild).toMatchObject({ status: expectedStatus });
  }

  /** Calls any route as `user`, and throws when the status is 400 or above. */
  async sendRequest<Body = void>(
    user: TestUser | null,
    route: Route,
    data?: object
  ): Promise<Body> {
    const [method, urlPath] = route.split(' ');
    const response = await this.request.fetch(`${this.apiUrl}${urlPath}`, {
      method,
      data,
      headers: user ? { Authorization: `Bearer ${user.accessToken}` } : {},
      failOnStatusCode: true,
      // Generating a sample's model can take longer than the action timeout.
      timeout: 0,
    });
    return JSON.parse((await response.text()) || 'null');
  }
}
