import {MAX_FILES} from '@foredue/domain/files';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Row from '../../components/Row';
import {showToast} from '../../components/toasts';
import {useAction} from '../../hooks/useAction';
import {useIsOnline} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {usePickFiles} from '../files/usePickFiles';
import ScanProgress from './ScanProgress';
import ScanReview from './ScanReview';

/** `fields` maps each value that the reader finds to the form's field for it. */
export default function ScanButton({form, fields}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheets = useSheets();
  const pickFiles = usePickFiles();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const fill = (name, value) =>
    form.setValue(name, value, {shouldDirty: true, shouldValidate: true});

  async function review(scan) {
    const typed = Object.fromEntries(
      Object.entries(fields).map(([name, field]) => [
        name,
        form.getValues(field),
      ]),
    );
    const accepted = await sheets.open(ScanReview, {scan, typed});
    for (const [name, value] of Object.entries(accepted ?? {})) {
      fill(fields[name], value);
    }
  }

  const scanning = useAction(async () => {
    const attached = form.getValues('fileKeys');
    if (attached.length >= MAX_FILES) {
      showToast(t('problems.tooManyFiles'));
      return;
    }
    const [localKey] = await pickFiles({title: t('scan.title'), limit: 1});
    if (!localKey) {
      return;
    }
    // The file stays attached however the reading goes.
    fill('fileKeys', [...attached, localKey]);

    const {scan, error} = (await sheets.open(ScanProgress, {localKey})) ?? {};
    const isOverQuota = error?.code === 'plan_limit';
    setHasFailed(Boolean(error) && !isOverQuota);
    if (isOverQuota) {
      navigation.navigate('Plan', {reason: error.message});
    } else if (error) {
      AccessibilityInfo.announceForAccessibility(t('scan.failed'));
    } else if (scan) {
      await review(scan);
    }
  });

  return (
    <>
      <Card>
        <Row
          icon="line-scan"
          title={t('scan.title')}
          detail={t(isOnline ? 'scan.invitation' : 'scan.offline')}
          disabled={!isOnline}
          onPress={scanning.run}
        />
      </Card>
      {hasFailed && <Banner text={t('scan.failed')} />}
    </>
  );
}
