import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.5;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button-like control that shrinks while pressed. Reanimated honors reduced motion. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isPressed ? PRESSED_SCALE : 1, { duration: 100 }) }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, disabled && { opacity: DISABLED_OPACITY }, animatedStyle]}
    />
  );
}

/** A row or text control that dims while pressed. */
export function TouchableRow({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
    />
  );
}
