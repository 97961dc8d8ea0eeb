import type { Invitation } from '@family-office/core/schemas/members';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { Row } from '@/components/Kit/Row';
import { ROLE_LABELS } from '@/lib/roles';
import { styles } from './style';

interface InvitationCardProps {
  invitation: Invitation;
  disabled: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

export function InvitationCard({
  invitation,
  disabled,
  onAccept,
  onDecline,
}: InvitationCardProps): ReactElement {
  const { portfolioName, role } = invitation;
  return (
    <Card>
      <Row
        icon="mail"
        title={portfolioName}
        subtitle={`You are invited as ${ROLE_LABELS[role].toLowerCase()}`}
      />
      <View style={styles.answers}>
        <Button
          compact
          variant="secondary"
          label="Decline"
          accessibilityLabel={`Decline ${portfolioName}`}
          disabled={disabled}
          onPress={onDecline}
        />
        <Button
          compact
          label="Accept"
          accessibilityLabel={`Accept ${portfolioName}`}
          disabled={disabled}
          onPress={onAccept}
        />
      </View>
    </Card>
  );
}
