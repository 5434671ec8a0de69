import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useFileQuery, useFiles} from '../../hooks/useFiles';
import {radius, space, themed} from '../../styles/theme';

const HEIGHT = 200;
const MAX_ZOOM = 1.6;
// The marked value takes this much of the width, which leaves its label in view.
const SHARE_OF_WIDTH = 0.4;

/** Where the page must lie for the box to be enlarged and in view. */
function placeFor(box, page, frameWidth) {
  const zoom = Math.min(MAX_ZOOM, Math.max(1, SHARE_OF_WIDTH / box.width));
  const width = frameWidth * zoom;
  const height = (width * page.height) / page.width;
  // A label mostly stands before its value, so the value goes towards the end.
  const middle = Math.min(
    box.x + box.width / 2,
    box.x + box.width - SHARE_OF_WIDTH / zoom,
  );
  const offset = (centre, length, frame) =>
    Math.min(0, Math.max(frame - length, frame / 2 - centre * length));
  return {
    width,
    height,
    x: offset(middle, width, frameWidth),
    y: offset(box.y + box.height / 2, height, HEIGHT),
  };
}

const percent = fraction => `${fraction * 100}%`;

/** The scanned page, zoomed to the {page, box} where a value was read. */
export default function ScanPage({scan, reading: {page, box}}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const files = useFiles();
  const [frameWidth, setFrameWidth] = useState(0);
  const {data: picture} = useFileQuery(['scanned', scan.id, page], () =>
    files.scannedPage(scan.id, page),
  );
  const size = scan.pages.find(each => each.page === page);
  const {width, height, x, y} = placeFor(box, size, frameWidth);
  const placed = useAnimatedStyle(() => ({
    width: withTiming(width),
    height: withTiming(height),
    transform: [{translateX: withTiming(x)}, {translateY: withTiming(y)}],
  }));
  const marked = {
    start: percent(box.x),
    top: percent(box.y),
    width: percent(box.width),
    height: percent(box.height),
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('files.page', {page})}
      style={styles.frame}
      onLayout={({nativeEvent}) => setFrameWidth(nativeEvent.layout.width)}>
      <Animated.View style={placed}>
        {picture && (
          <Image
            source={{uri: picture.uri}}
            resizeMethod="scale"
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[styles.box, marked]}>
          <View style={styles.mark} />
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    frame: {
      height: HEIGHT,
      marginTop: space.gap,
      marginHorizontal: space.m,
      borderWidth: 1,
      borderRadius: radius.card,
      borderColor: colors.hairline,
      backgroundColor: colors.neutralFill,
      overflow: 'hidden',
    },
    box: {position: 'absolute'},
    mark: {
      flex: 1,
      margin: -space.xs,
      borderWidth: 2,
      borderRadius: space.xs,
      borderColor: colors.headerFrom,
      backgroundColor: colors.highlight,
    },
  }),
);
