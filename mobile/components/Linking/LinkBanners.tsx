import type { Link } from '@family-office/core/schemas/links';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Banner } from '@/components/Kit/Banner';
import { useCanChangeLinks } from '@/lib/hooks/useLink';
import { startRelink } from '@/lib/hooks/useLinkActions';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { alertFor, needsNewToken } from '@/lib/linking/health';
import { spacing } from '@/lib/theme';
import { useGetLinksQuery } from '@/store/endpoints/links';

/** One banner for each link that needs the user, so that a dead connection never looks healthy. */
export function LinkBanners({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { currentData: links = [] } = useGetLinksQuery(usePortfolio().id);
  const canChange = useCanChangeLinks();

  function actionFor(link: Link): { label: string; onPress: () => void } {
    if (canChange && needsNewToken(link)) return { label: 'Re-link', onPress: () => startRelink(link.id) };
    return { label: 'Details', onPress: () => router.push(`/links/${link.id}`) };
  }

  const banners = links.flatMap((link) => {
    const alert = alertFor(link);
    return alert ? <Banner key={link.id} {...alert} action={actionFor(link)} /> : [];
  });
  return banners.length > 0 ? <View style={[styles.stack, style]}>{banners}</View> : null;
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
