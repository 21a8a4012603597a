import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Row } from './Flex';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createStyles, spacing, useTheme, type Tone } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface SwipeAction {
  label: string;
  icon: IconComponent;
  tone: Tone;
  onPress: () => void;
}

interface SwipeRowProps {
  actions: readonly SwipeAction[];
  /** Spread the props on the row, so that screen readers offer the actions without a swipe. */
  children: (
    props: Pick<TouchableProps, 'disabled' | 'accessibilityActions' | 'onAccessibilityAction'>,
  ) => ReactNode;
}

export function SwipeRow({ actions, children }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: SwipeAction): void {
    // reset() does not animate, so a recycled list cell never shows the next item half open.
    swipeableRef.current?.reset();
    setIsOpen(false);
    action.onPress();
  }

  function renderActions(): ReactElement {
    return (
      <Row align="stretch" aria-hidden={!isOpen}>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            haptic
            tabIndex={isOpen ? 0 : -1}
            onPress={() => runAction(action)}
            style={[styles.action, { backgroundColor: tones[action.tone].solid }]}
          >
            <Icon icon={action.icon} color="onSolid" weight="fill" />
            <Text
              variant="captionStrong"
              color="onSolid"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {action.label}
            </Text>
          </Touchable>
        ))}
      </Row>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      <View style={styles.content}>
        {children({
          // A swipe, or the tap that closes it, must not also open the row.
          disabled: isOpen,
          accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
          onAccessibilityAction: ({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
        })}
      </View>
    </Swipeable>
  );
}

const useStyles = createStyles((theme) => ({
  content: { backgroundColor: theme.colors.background },
  action: { width: 76, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}));
