import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Column, Row } from './Flex';
import { Icon, type IconComponent } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { radii, spacing, type Tone } from './theme';
import { useIsCompact } from './useIsCompact';

interface BannerProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** A tinted notice, or a plain card when it offers an action. */
export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
}: BannerProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Card
      role="status"
      tone={action ? undefined : tone}
      padded={false}
      style={[styles.banner, !action && styles.tinted]}
    >
      <Row gap="md">
        {action && !isCompact && <IconCircle icon={icon} tone={tone} size={36} />}
        {!action && <Icon icon={icon} size={22} color={tone} />}
        <Column flex>
          <Text variant="rowTitle" color={action ? 'text' : tone} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {message ? (
            <Text variant="secondary" color={action ? 'muted' : tone} maxFontSizeMultiplier={1.4}>
              {message}
            </Text>
          ) : null}
        </Column>
        {action && <Button size="small" {...action} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md },
  tinted: { borderRadius: radii.field },
});
