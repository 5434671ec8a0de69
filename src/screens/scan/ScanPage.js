import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import Touchable from '../../components/Touchable';
import {radius, space, themed} from '../../styles/theme';
import PagePicture, {overBox} from './PagePicture';

const HEIGHT = 170;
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

const TOP_OF_PAGE = {x: 0, y: 0, width: 1, height: 0};

/** The scanned page, zoomed to the {page, box} where a value was read. */
export default function ScanPage({scan, reading, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();

  const [frameWidth, setFrameWidth] = useState(0);
  const marked =
    reading?.box && scan.pages.find(each => each.page === reading.page);
  const size = marked ?? scan.pages[0];
  const box = marked ? reading.box : TOP_OF_PAGE;
  const {width, height, x, y} = placeFor(box, size, frameWidth);
  const placed = useAnimatedStyle(() => ({
    width: withTiming(width),
    height: withTiming(height),
    transform: [{translateX: withTiming(x)}, {translateY: withTiming(y)}],
  }));
  return (
    <Touchable
      label={t('files.page', size)}
      style={styles.frame}
      onPress={onPress}
      onLayout={({nativeEvent}) => setFrameWidth(nativeEvent.layout.width)}>
      <Animated.View style={placed}>
        <PagePicture scan={scan} page={size.page} />
        {marked && (
          <View style={overBox(box)}>
            <View style={styles.mark} />
          </View>
        )}
      </Animated.View>
    </Touchable>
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
