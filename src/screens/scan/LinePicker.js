import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import Page from '../../components/Page';
import Touchable from '../../components/Touchable';
import {useFormat} from '../../hooks/useFormat';
import {useSheets} from '../../hooks/useSheets';
import {space, themed} from '../../styles/theme';
import PagePicture, {overBox} from './PagePicture';
import {kindOfReading, valuesInLine} from './readings';

const ENLARGED = 2.2;

/** The scanned pages. Closes with the {value, page, box} that a tapped line gives the field. */
export default function LinePicker({scan, name, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const sheets = useSheets();
  const [zoom, setZoom] = useState(1);
  const width = useWindowDimensions().width * zoom;
  const readingsOn = ({page, lines = []}) =>
    lines
      .map(({text, box}) => ({
        text,
        box,
        page,
        values: valuesInLine(name, {page, box, text}, scan.dates),
      }))
      .filter(({values}) => values.length > 0);

  async function take({values, ...line}) {
    const options = values.map(value => ({
      value,
      title: kindOfReading(name) === 'day' ? format.day(value, 'long') : value,
    }));
    const value =
      values.length === 1
        ? values[0]
        : await sheets.choose({title: t(`common.fields.${name}`), options});
    return value && onClose({...line, value});
  }

  return (
    <Page
      title={t(`common.fields.${name}`)}
      subtitle={t('scan.tapLine')}
      onBack={() => onClose()}
      actions={[
        {
          icon: zoom === 1 ? 'magnify-plus-outline' : 'magnify-minus-outline',
          label: t('scan.zoom'),
          onPress: () => setZoom(zoom === 1 ? ENLARGED : 1),
        },
      ]}>
      <ScrollView>
        <ScrollView horizontal>
          <View style={styles.pages}>
            {scan.pages.map(page => (
              <View
                key={page.page}
                style={{width, aspectRatio: page.width / page.height}}>
                <PagePicture scan={scan} page={page.page} />
                {readingsOn(page).map((reading, place) => (
                  <Touchable
                    key={place}
                    label={reading.text}
                    hitSlop={space.xs}
                    style={[overBox(reading.box), styles.line]}
                    onPress={() => take(reading)}
                  />
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </ScrollView>
    </Page>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    pages: {gap: space.s},
    line: {borderRadius: 2, backgroundColor: colors.highlight},
  }),
);
