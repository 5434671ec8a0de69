import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

const renderSpinner = () => <ActivityIndicator />;

// Pdf applies its style to two nested views, which would double a margin.
export function PdfView({uri, page, style, onPage, onError}) {
  return (
    <View style={style}>
      <Pdf
        source={{uri}}
        page={page}
        style={styles.pages}
        fitPolicy={FIT_WIDTH}
        maxScale={5}
        trustAllCerts={false}
        renderActivityIndicator={renderSpinner}
        onLoadComplete={pageCount => onPage?.(1, pageCount)}
        onPageChanged={onPage}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pages: {flex: 1, backgroundColor: 'transparent'},
});
