import { formatInstant } from '@family-office/core/format/dates';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { DragList } from '@/components/DragList/DragList';
import { Avatar } from '@/components/Kit/Avatar';
import { Button } from '@/components/Kit/Button';
import { IconButton } from '@/components/Kit/IconButton';
import { Screen } from '@/components/Kit/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/Kit/States';
import { Text } from '@/components/Kit/Text';
import { Touchable } from '@/components/Kit/Touchable';
import { LinkBanners } from '@/components/Linking/LinkBanners';
import { errorMessage } from '@/lib/api/errors';
import { useHomeScreen } from '@/lib/hooks/useHomeScreen';
import { useIsNarrow } from '@/lib/hooks/useIsNarrow';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { useRefresh } from '@/lib/hooks/useRefresh';
import { useStealth } from '@/lib/hooks/useStealth';
import { stealthSwitchOf } from '@/lib/stealthSwitch';
import { HomeCard } from './HomeCard';
import { styles } from './style';

const CARDS_IN_FIRST_FRAME = 3;
const addWidget = { label: 'Add a widget', onPress: () => router.push('/gallery') };
const openAccounts = (): void => router.push('/data/accounts');

export const HomeScreen = memo(function HomeScreen() {
  const { name, canEdit } = usePortfolio();
  const { entries, isLoaded, error, updatedAt, refetch, moveCard, actionsFor } = useHomeScreen();
  const isNarrow = useIsNarrow();
  const refresh = useRefresh(refetch);

  const waiting = error ? <ErrorState message={errorMessage(error)} onRetry={refetch} /> : <LoadingState />;
  const empty = (
    <>
      <EmptyState
        icon="bookmark-outline"
        title="Make this page yours"
        message="The views that you bookmark wait here each time you sign in."
        action={addWidget}
      />
      {canEdit && <Button variant="text" label="Enter accounts and holdings" onPress={openAccounts} />}
    </>
  );
  const footer = (
    <View style={styles.footer}>
      <Button variant="secondary" icon="add" {...addWidget} />
      {updatedAt !== undefined && (
        <Touchable accessibilityLabel="Refresh" onPress={refresh.onRefresh} style={styles.updated}>
          <Text variant="caption">
            {refresh.refreshing ? 'Updating…' : `Updated ${formatInstant(updatedAt)}`}
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    <Screen
      title={name}
      titleLabel={`${name}, switch portfolio`}
      onTitlePress={() => router.push('/portfolios')}
      leading={isNarrow ? 'none' : <Avatar name={name} />}
      actions={<HeaderButtons />}
      {...refresh}
    >
      {(scrollProps) => (
        <DragList
          {...scrollProps}
          testID="home-cards"
          data={entries}
          keyOf={({ view }) => view.id}
          onMove={moveCard}
          initialNumToRender={CARDS_IN_FIRST_FRAME}
          maxToRenderPerBatch={2}
          windowSize={5}
          renderItem={({ item }) => <HomeCard {...item} actionsFor={actionsFor} refetch={refetch} />}
          ListHeaderComponent={<LinkBanners style={styles.slot} />}
          ListEmptyComponent={isLoaded ? empty : waiting}
          ListFooterComponent={entries.length > 0 ? footer : null}
        />
      )}
    </Screen>
  );
});

const HeaderButtons = memo(function HeaderButtons() {
  const { stealth, toggleStealth } = useStealth();
  return (
    <>
      <IconButton
        {...stealthSwitchOf(stealth)}
        variant={stealth ? 'filled' : 'outline'}
        onPress={toggleStealth}
      />
      <IconButton icon="albums-outline" label="Views" onPress={() => router.push('/views')} />
      <IconButton icon="server-outline" label="Data" onPress={openAccounts} />
      <IconButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />
    </>
  );
});
