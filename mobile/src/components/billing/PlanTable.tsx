import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { styled } from 'styled-components/native';

import { AppText, type AppTextProps } from '~/atoms/AppText';
import { cardSurface } from '~/atoms/Card';
import { Row } from '~/atoms/Flex';
import { Icon } from '~/atoms/Icon';
import { Skeleton, SkeletonGroup } from '~/atoms/Skeleton';
import { type PlanCellValue, type PlanRowName, usePlanRows } from '~/hooks/billing/usePlanRows';
import type { PlanDefinition, PlanId } from '~/store/api';
import { applyOpacity, radii, spacing } from '~/styles/theme';

const TABLE_PADDING = 6;
const MIN_REGULAR_WINDOW_WIDTH = 375;
const REGULAR_LAYOUT = { columnWidth: 70, variant: 'caption' } as const;
const COMPACT_LAYOUT = { columnWidth: 64, variant: 'small' } as const;
const SKELETON_ROW_COUNT = 6;
const HIGHLIGHT_TIMING = { duration: 180 };

type PlanTableProps = {
  plans: PlanDefinition[];
  highlightedPlanId?: PlanId;
  /** The feature that the user asked for. */
  emphasizedRowName?: PlanRowName;
};

export function PlanTable({
  plans,
  highlightedPlanId,
  emphasizedRowName,
}: PlanTableProps): ReactElement {
  const { t } = useTranslation();
  const rows = usePlanRows(plans);
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const { columnWidth, variant } = isCompact ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  const highlightedIndex = plans.findIndex(({ id }) => id === highlightedPlanId);
  const highlightOffset = (highlightedIndex + 1 - plans.length) * columnWidth;
  const highlightStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(highlightOffset, HIGHLIGHT_TIMING) }],
  }));

  function renderCells(values: PlanCellValue[], weight: AppTextProps['weight']): ReactElement[] {
    return values.map((value, columnIndex) => (
      <Cell key={columnIndex} style={{ width: columnWidth }}>
        {typeof value === 'string' ? (
          <AppText variant={variant} weight={weight} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
        ) : (
          <Icon
            name={value ? 'check' : 'minus'}
            size={value ? 18 : 14}
            color={value ? 'success' : 'textMuted'}
          />
        )}
      </Cell>
    ));
  }

  return (
    <Container>
      {highlightedPlanId && <Highlight style={[{ width: columnWidth }, highlightStyle]} />}
      <TableRow aria-hidden>
        {renderCells(
          plans.map(({ id }) => t(`plans.${id}`)),
          'semibold'
        )}
      </TableRow>
      {rows.map(({ name, label, values, accessibilityLabel }) => (
        <TableRow key={name} accessible aria-label={accessibilityLabel}>
          <RowLabel
            variant={variant}
            weight={name === emphasizedRowName ? 'medium' : 'regular'}
            color={name === emphasizedRowName ? 'text' : 'textMuted'}>
            {label}
          </RowLabel>
          {renderCells(values, 'regular')}
        </TableRow>
      ))}
    </Container>
  );
}

export function PlanTableSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Container>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
          <SkeletonRow key={rowIndex}>
            <Skeleton width="32%" height={12} />
            <Skeleton width="58%" height={12} />
          </SkeletonRow>
        ))}
      </Container>
    </SkeletonGroup>
  );
}

const Container = styled.View`
  ${cardSurface}
  padding: ${TABLE_PADDING}px ${TABLE_PADDING}px ${TABLE_PADDING}px ${spacing.md}px;
`;

const Highlight = styled(Animated.View)`
  position: absolute;
  top: ${TABLE_PADDING}px;
  right: ${TABLE_PADDING}px;
  bottom: ${TABLE_PADDING}px;
  border: 2px solid ${({ theme }) => theme.colors.accent};
  border-radius: ${radii.input}px;
  background-color: ${({ theme }) => applyOpacity(theme.palette.cyan, 0.09)};
`;

const TableRow = styled(Row)`
  justify-content: flex-end;
  min-height: 36px;
  padding: 3px 0;
`;

const SkeletonRow = styled(TableRow)`
  justify-content: space-between;
  margin-right: ${TABLE_PADDING}px;
`;

const RowLabel = styled(AppText)`
  flex: 1;
  margin-right: ${spacing.xs}px;
`;

const Cell = styled.View`
  align-items: center;
  padding: 0 2px;
`;
