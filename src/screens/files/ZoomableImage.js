import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;

/** Keeps the picture's edge from being dragged inside the frame. */
function withinFrame(offset, frameLength, scale) {
  'worklet';
  const slack = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -slack, slack);
}

export default function ZoomableImage({uri, label, onError}) {
  const frame = useSharedValue({width: 0, height: 0});
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({scaleChange}) => {
        'worklet';
        scale.set(clamp(scale.get() * scaleChange, 1, MAX_ZOOM));
      },
    }),
    usePanGesture({
      onUpdate: ({changeX, changeY}) => {
        'worklet';
        x.set(withinFrame(x.get() + changeX, frame.get().width, scale.get()));
        y.set(withinFrame(y.get() + changeY, frame.get().height, scale.get()));
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      onActivate: () => {
        'worklet';
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_ZOOM));
      },
    }),
  );
  const zoomed = useAnimatedStyle(() => ({
    transform: [
      {translateX: withinFrame(x.get(), frame.get().width, scale.get())},
      {translateY: withinFrame(y.get(), frame.get().height, scale.get())},
      {scale: scale.get()},
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({nativeEvent: {layout}}) =>
          frame.set({width: layout.width, height: layout.height})
        }>
        <Animated.Image
          source={{uri}}
          accessible
          accessibilityLabel={label}
          // Android would decode it at the frame's size, and small print would blur.
          resizeMethod="resize"
          resizeMultiplier={3}
          resizeMode="contain"
          onError={onError}
          style={[styles.frame, zoomed]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({frame: {flex: 1, overflow: 'hidden'}});
