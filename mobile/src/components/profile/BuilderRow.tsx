import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { css, styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Avatar } from '~/atoms/Avatar';
import { Fill, Row } from '~/atoms/Flex';
import { Icon } from '~/atoms/Icon';
import { PressableScale } from '~/atoms/PressableScale';
import { Skeleton, SkeletonGroup } from '~/atoms/Skeleton';
import { PLAN_ICONS } from '~/components/PlanBadge';
import type { UserSummary } from '~/store/api';
import { radii, sizes, spacing } from '~/styles/theme';

const AVATAR_SIZE = 48;
const SKELETON_ROW_COUNT = 6;

type BuilderRowProps = {
  user: UserSummary;
  /** Follows the handle, such as "12 builds". */
  detail?: string;
  onPress?: () => void;
  /** A control at the end of the row. */
  accessory?: ReactNode;
};

/** Applies the screen margin itself. */
export function BuilderRow({ user, detail, onPress, accessory }: BuilderRowProps): ReactElement {
  const { t } = useTranslation('profile');
  const { displayName, handle } = user;
  const label = t('builderLabel', { displayName, handle });
  const content = (
    <>
      <Avatar user={user} size={AVATAR_SIZE} />
      <Fill>
        <Row $gap="xs">
          <Name weight="semibold" numberOfLines={1}>
            {displayName}
          </Name>
          {user.badge === 'master' && <Icon name={PLAN_ICONS.master.icon} size={16} color="gold" />}
        </Row>
        <Details>
          <Handle variant="caption" color="textMuted" numberOfLines={1}>{`@${handle}`}</Handle>
          {detail !== undefined && (
            <AppText variant="caption" color="textMuted">
              {detail}
            </AppText>
          )}
        </Details>
      </Fill>
    </>
  );

  return (
    <Container $gap="md">
      {onPress ? (
        <PressableIdentity
          role="link"
          aria-label={label}
          accessibilityHint={detail}
          onPress={onPress}>
          {content}
        </PressableIdentity>
      ) : (
        <Identity accessible aria-label={label}>
          {content}
        </Identity>
      )}
      {accessory}
    </Container>
  );
}

export function BuilderListSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Container key={index} $gap="md">
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
          <Fill $gap="sm">
            <Skeleton width="60%" height={16} />
            <Skeleton width="85%" height={12} />
          </Fill>
          <Skeleton width={100} height={sizes.target} radius={radii.button} />
        </Container>
      ))}
    </SkeletonGroup>
  );
}

const Container = styled(Row)`
  padding: ${spacing.sm}px ${spacing.screen}px;
`;

const identityLayout = css`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;

const Identity = styled.View`
  ${identityLayout}
`;

const PressableIdentity = styled(PressableScale)`
  ${identityLayout}
`;

const Details = styled(Row)`
  flex-wrap: wrap;
  column-gap: 10px;
`;

const Handle = styled(AppText)`
  max-width: 100%;
`;

const Name = styled(AppText)`
  flex-shrink: 1;
`;
