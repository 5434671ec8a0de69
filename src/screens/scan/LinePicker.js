import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import Page from '../../components/Page';
import Touchable from '../../components/Touchable';
import {space, themed} from '../../styles/theme';
import PagePicture, {overBox} from './PagePicture';
import {valueInLine} from './readings';

const ENLARGED = 2.2;

/** The scanned pages. Closes with the {value, page, box} that a tapped line gives the field. */
export default function LinePicker({scan, name, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [zoom, setZoom] = useState(1);
  const width = useWindowDimensions().width * zoom;
  const readingsOn = ({page, lines = []}) =>
    lines
      .map(({text, box}) => ({
        text,
        box,
        page,
        value: valueInLine(name, {page, box, text}, scan.dates),
      }))
      .filter(({value}) => value);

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
                    onPress={() => onClose(reading)}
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
