import type { ReactElement } from 'react';
import { Linking, ScrollView, View } from 'react-native';
import { TextField } from '@/components/Fields/TextField';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { Screen } from '@/components/Kit/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/Kit/States';
import { Text } from '@/components/Kit/Text';
import { SandboxBadge } from '@/components/Linking/SandboxBadge';
import { SyncProgressBar } from '@/components/Linking/SyncProgressBar';
import { errorMessage } from '@/lib/api/errors';
import { ProviderPage } from '@/lib/device/ProviderPage';
import { useLinkFlow } from '@/lib/hooks/useLinkFlow';
import { styles } from './style';

export function LinkFlow({ title, relinkId }: { title: string; relinkId?: string }): ReactElement {
  const { session, startError, restart, form, submit, hearHandoff, importing, progress, failure } =
    useLinkFlow(relinkId);

  function content(): ReactElement {
    if (startError)
      return (
        <ErrorState title="Couldn't start linking" message={errorMessage(startError)} onRetry={restart} />
      );
    if (!session) return <LoadingState label="Starting" />;
    if (importing) {
      return (
        <Card>
          <EmptyState
            icon="cloud-download-outline"
            title="Importing your accounts"
            message="You can leave this screen. The import carries on."
          />
          <SyncProgressBar progress={progress} />
        </Card>
      );
    }
    if (failure) {
      const action =
        failure.remedy === 'resend'
          ? { label: 'Try again', onPress: submit }
          : { label: 'Start again', onPress: restart };
      return (
        <ScrollView role="alert" keyboardShouldPersistTaps="handled">
          <EmptyState icon="unlink-outline" title={failure.title} message={failure.message} action={action} />
        </ScrollView>
      );
    }
    return <ProviderPage url={session.url} onHandoff={session.sandbox ? hearHandoff : undefined} />;
  }

  const footer = session && !importing && (
    <View>
      <View style={styles.line}>
        <Text variant="caption" style={styles.grow}>
          Page will not open here?
        </Text>
        <Button
          variant="text"
          icon="open-outline"
          label="Open in browser"
          onPress={() => Linking.openURL(session.url)}
        />
      </View>
      <View style={styles.line}>
        <View style={styles.grow}>
          <TextField
            control={form.control}
            name="setupToken"
            label="Setup token"
            placeholder="Paste it here"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={submit}
          />
        </View>
        <Button compact label="Link" onPress={submit} />
      </View>
    </View>
  );

  return (
    <Screen
      title={title}
      subtitle={session?.sandbox ? 'A made-up bank' : undefined}
      leading="close"
      backTo="/data/accounts"
      actions={session?.sandbox && <SandboxBadge />}
      footer={footer}
    >
      {({ contentContainerStyle }) => <View style={[contentContainerStyle, styles.stage]}>{content()}</View>}
    </Screen>
  );
}
