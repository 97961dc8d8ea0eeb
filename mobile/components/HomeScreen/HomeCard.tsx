import type { View as SavedView } from '@family-office/core/schemas/views';
import type { Warning } from '@family-office/core/schemas/warnings';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDragHandle } from '@/components/DragList/useDragHandle';
import { Card } from '@/components/Kit/Card';
import { Icon } from '@/components/Kit/Icon';
import { IconButton } from '@/components/Kit/IconButton';
import { Text } from '@/components/Kit/Text';
import { Touchable } from '@/components/Kit/Touchable';
import { useActionMenu, type MenuAction } from '@/components/Kit/useActionMenu';
import { ReportSummary } from '@/components/Widget/ReportSummary';
import { SummaryPlaceholder } from '@/components/Widget/SummaryPlaceholder';
import { WarningBadges } from '@/components/Widget/WarningBadges';
import type { HomeEntry } from '@/lib/hooks/useHomeScreen';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { useReport, type ReportState } from '@/lib/hooks/useReport';
import { latestIndex } from '@/lib/reports/periods';
import { dataRemedyOf, warningsAt } from '@/lib/reports/warnings';
import { colors } from '@/lib/theme';
import { styles } from './style';

interface CardProps extends Pick<HomeEntry, 'view'> {
  actionsFor: (view: SavedView) => MenuAction[];
}

type HomeCardProps = CardProps & HomeEntry & Pick<ReportState, 'refetch'>;

export const HomeCard = memo(function HomeCard({ item, refetch, ...card }: HomeCardProps) {
  if (!item) return <CardWithOwnReport {...card} />;
  const error = item.error && { status: 500, ...item.error };
  return <ReportCard {...card} report={item.report ?? undefined} error={error} refetch={refetch} />;
});

function CardWithOwnReport(card: CardProps): ReactElement {
  return <ReportCard {...card} {...useReport(card.view)} />;
}

function ReportCard({ view, actionsFor, report, ...state }: CardProps & ReportState): ReactElement {
  const { canEdit } = usePortfolio();
  const { dragProps, isDragging } = useDragHandle();
  const showMenu = useActionMenu();
  const open = (): void => router.push(`/widget/${view.id}`);

  function follow(warning: Warning): void {
    const remedy = canEdit && warning.code === 'missing_fx' && dataRemedyOf(warning);
    if (remedy) router.push(remedy.href);
    else open();
  }

  return (
    <View style={styles.slot}>
      <Card testID="home-card" style={[styles.card, isDragging && styles.lifted]}>
        <Touchable {...dragProps} onPress={open} style={styles.face}>
          <View style={styles.titleLine}>
            <Text variant="label" role="heading" numberOfLines={1} style={styles.title}>
              {view.name}
            </Text>
            <Icon name={view.pending ? 'cloud-upload-outline' : 'chevron-forward'} size={14} />
          </View>
          {report && <ReportSummary report={report} />}
        </Touchable>
        <View style={styles.below}>
          {report ? (
            <WarningBadges warnings={warningsAt(report, latestIndex(report))} onPress={follow} />
          ) : (
            <SummaryPlaceholder {...state} />
          )}
        </View>
        <View style={styles.menu}>
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            color={colors.textSecondary}
            label={`Arrange ${view.name}`}
            onPress={() => showMenu({ title: view.name, actions: actionsFor(view) })}
          />
        </View>
      </Card>
    </View>
  );
}
