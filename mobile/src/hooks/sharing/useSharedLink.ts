import { useIsFocused, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '~/hooks/useAccount';
import { useOpenPaywall } from '~/hooks/useOpenPaywall';
import { useQueryState, type QueryState } from '~/hooks/useQueryState';
import { useToast } from '~/hooks/useToast';
import type { RootScreenProps, RootStackParamList } from '~/navigation/routes';
import { useGetSharedBuildQuery, type Build } from '~/store/api';

/**
 * Finds the link's build and replaces the screen with its Build detail. A link shared from AR also
 * opens AR on top, if the viewer's own plan includes it.
 */
export function useSharedLink(params: RootStackParamList['SharedLink']): QueryState<Build> {
  const { linkToken, scalePercent } = params;
  const { t } = useTranslation(['sharing', 'ar']);
  const { showToast } = useToast();
  const navigation = useNavigation<RootScreenProps<'SharedLink'>['navigation']>();
  const isFocused = useIsFocused();
  const openPaywall = useOpenPaywall('ar');
  const { hasAr } = useAccount().plan;
  const result = useGetSharedBuildQuery(linkToken === undefined ? skipToken : { token: linkToken });
  const query = useQueryState(result);
  // A saved response counts only once the request has settled, because the link may be revoked.
  const isSettled = !result.isFetching && !query.isNotFound;
  const linkedBuildId = params.buildId ?? (isSettled ? query.data?.id : undefined);

  const openBuild = useEffectEvent((buildId: string) => {
    navigation.replace('BuildDetail', { buildId, linkToken });
    if (scalePercent === undefined) {
      return;
    }
    if (hasAr) {
      navigation.navigate('Ar', { buildId, linkToken, scalePercent });
    } else {
      const action = { label: t('ar:locked.action'), onPress: openPaywall };
      showToast({ tone: 'info', message: t('link.arLocked'), action });
    }
  });

  useEffect(() => {
    if (isFocused && linkedBuildId !== undefined) {
      openBuild(linkedBuildId);
    }
  }, [isFocused, linkedBuildId]);

  return query;
}
