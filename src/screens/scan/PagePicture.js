import {Image, StyleSheet} from 'react-native';
import {useFileQuery, useFiles} from '../../hooks/useFiles';

const percent = fraction => `${fraction * 100}%`;

/** The style that puts a view over a box of the page. */
export const overBox = ({x, y, width, height}) => ({
  position: 'absolute',
  left: percent(x),
  top: percent(y),
  width: percent(width),
  height: percent(height),
});

/** A scanned page, which fills its parent. */
export default function PagePicture({scan, page}) {
  const files = useFiles();
  const {data} = useFileQuery(['scanned', scan.id, page], () =>
    files.scannedPage(scan.id, page),
  );
  return (
    data && (
      <Image
        source={{uri: data.uri}}
        resizeMethod="scale"
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
