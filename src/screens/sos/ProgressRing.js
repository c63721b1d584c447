import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { useTheme } from "../../hooks/useTheme.js";

const STROKE_WIDTH = 9;
const RESET_DURATION_MS = 150;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Fills over `durationMs` while `isRunning`, and empties when it stops. */
export default function ProgressRing({ size, durationMs, isRunning }) {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: (size - STROKE_WIDTH) / 2,
    strokeWidth: STROKE_WIDTH,
    fill: "none",
  };
  const circumference = 2 * Math.PI * ring.r;

  useEffect(() => {
    // With reduced motion the ring would be full at once, which would suggest that the SOS is sent.
    const fillOptions = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(
      isRunning ? withTiming(1, fillOptions) : withTiming(0, { duration: RESET_DURATION_MS }),
    );
  }, [progress, durationMs, isRunning]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
      <Svg width={size} height={size}>
        <Circle {...ring} stroke={colors.danger} strokeOpacity={0.16} />
        <AnimatedCircle
          {...ring}
          stroke={colors.danger}
          strokeDasharray={circumference}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  startAtTop: { transform: [{ rotate: "-90deg" }] },
});
