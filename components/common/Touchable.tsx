import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
// `withTiming` skips the animation when the system asks for reduced motion.
const TIMING = { duration: 100 };

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress?(): void;
}

/** The press feedback of every control. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress?.();
  }

  return (
    <AnimatedPressable
      role="button"
      onPress={handlePress}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, TIMING))}
      onPressOut={() => scale.set(withTiming(1, TIMING))}
      style={[style, scaleStyle]}
      {...props}
    />
  );
}
