import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

/** An empty or finished state, with the next step. */
export function MessageCard({
  icon,
  title,
  message,
  action,
}: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={48} />
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  message: { paddingHorizontal: spacing.md },
  button: { marginTop: spacing.md },
});
