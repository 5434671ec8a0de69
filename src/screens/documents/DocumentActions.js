import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import SideBySide from '../../components/SideBySide';
import {radius, space, themed} from '../../styles/theme';
import {useShareMenu} from '../links/useShareMenu';
import {awaitsDecision, useDecisions} from './useDecisions';

/** The foot of a document's screen. */
export default function DocumentActions({document}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const share = useShareMenu([document]);
  const {renew, letRenew, giveNotice} = useDecisions(document);

  if (awaitsDecision(document) && letRenew) {
    return (
      <View style={styles.row}>
        <IconButton
          icon="share-variant-outline"
          label={t('files.share')}
          disabled={share.isRunning}
          style={styles.share}
          onPress={share.open}
        />
        {giveNotice && (
          <Button look="outlined" style={styles.wide} {...giveNotice} />
        )}
        <Button style={styles.wide} {...letRenew} />
      </View>
    );
  }
  return (
    <SideBySide>
      <Button
        look="outlined"
        icon="share-variant-outline"
        title={t('files.share')}
        isBusy={share.isRunning}
        onPress={share.open}
      />
      {renew && <Button {...renew} />}
    </SideBySide>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    row: {flexDirection: 'row', gap: space.s},
    share: {
      width: 48,
      borderWidth: 1,
      borderRadius: radius.card,
      borderColor: colors.primary,
    },
    wide: {flex: 1},
  }),
);
