import {
  useGetProfileQuery,
  useListUserBuildsPagesInfiniteQuery,
  type Build,
  type BuildSummary,
  type Profile,
} from '~/store/api';

const MAX_OTHER_BUILD_COUNT = 8;

interface BuildOwner {
  profile: Profile | undefined;
  otherBuilds: BuildSummary[];
}

/** Both are optional on Build detail, which omits them while they load or when they fail. */
export function useBuildOwner({ id: buildId, owner: { handle } }: Build): BuildOwner {
  const { currentData: profile } = useGetProfileQuery({ handle });
  const { currentData: buildPages } = useListUserBuildsPagesInfiniteQuery({ handle });
  const builds = buildPages?.pages[0]?.items ?? [];

  return {
    profile,
    otherBuilds: builds.filter(({ id }) => id !== buildId).slice(0, MAX_OTHER_BUILD_COUNT),
  };
}
