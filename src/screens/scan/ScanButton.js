import {MAX_FILES} from '@foredue/domain/files';
import {withConsequences} from '@foredue/domain/renewal';
import {useNavigation} from '@react-navigation/native';
import {compact, mapValues, omit, uniq} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Row from '../../components/Row';
import {useAction} from '../../hooks/useAction';
import {useIsOnline} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {usePickFiles} from '../files/usePickFiles';
import {NEVER} from './ReadValue';
import ScanProgress from './ScanProgress';
import ScanReview from './ScanReview';

/** Gives `chooseFiles()`: new ones, which stay attached however the reading goes, or ones that the form has. */
function useFilesToScan(form, purpose) {
  const {t} = useTranslation();
  const pickFiles = usePickFiles();
  const isReceipt = purpose === 'expense';
  const field = isReceipt ? 'receiptKey' : 'fileKeys';

  return async () => {
    const attached = compact([form.getValues(field)].flat());
    const offer = (keys, detail) => ({
      icon: 'paperclip',
      title: t('scan.attached', {count: keys.length}),
      detail,
      onPress: () => keys,
    });
    const chosen = await pickFiles(
      {
        title: t('scan.title'),
        limit: (isReceipt ? 1 : MAX_FILES) - attached.length,
      },
      [
        ...attached.map((key, place) =>
          offer(
            [key],
            attached.length > 1 &&
              t('files.fileOf', {file: place + 1, files: attached.length}),
          ),
        ),
        attached.length > 1 && offer(attached),
      ],
    );
    const all = uniq([...attached, ...chosen]);
    if (all.length > attached.length) {
      form.setValue(field, isReceipt ? all[0] : all, {shouldDirty: true});
    }
    return chosen;
  };
}

/**
 * `fields` maps each value that the reader finds to the form's field for it. A
 * form that has no field for the `currency` gives its own.
 */
export default function ScanButton({
  form,
  fields,
  purpose = 'document',
  currency,
  mayNeverExpire,
  onCategory,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheets = useSheets();
  const chooseFiles = useFilesToScan(form, purpose);
  const isOnline = useIsOnline();
  // A scan has been counted, so it stays here to be opened again.
  const [last, setLast] = useState({});

  async function review(scan) {
    const isForeign =
      currency && (scan.result.currency?.value ?? currency) !== currency;
    const typed = mapValues(omit(fields, isForeign ? ['amount'] : []), field =>
      form.getValues(field),
    );
    if (mayNeverExpire) {
      typed.expiryDate ??= NEVER;
    }
    const accepted =
      (await sheets.open(ScanReview, {
        scan,
        typed,
        currency: currency ?? typed.currency,
      })) ?? {};
    if (accepted.categoryId) {
      onCategory(typed.categoryId, accepted.categoryId);
    }
    for (const [name, value] of Object.entries(
      withConsequences({}, accepted),
    )) {
      form.setValue(fields[name], value, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  const scanning = useAction(async () => {
    const fileKeys = await chooseFiles();
    const outcome =
      fileKeys.length > 0 &&
      (await sheets.open(ScanProgress, {fileKeys, purpose}));
    if (outcome?.error?.code === 'plan_limit') {
      navigation.navigate('Plan', {reason: outcome.error.message});
    } else if (outcome) {
      setLast(outcome);
      await (outcome.scan
        ? review(outcome.scan)
        : AccessibilityInfo.announceForAccessibility(
            t(`scan.${outcome.failure}`),
          ));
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
        {last.scan && (
          <Row
            icon="text-box-check-outline"
            title={t('scan.review')}
            detail={t('scan.again')}
            onPress={() => review(last.scan)}
          />
        )}
      </Card>
      {last.failure && <Banner text={t(`scan.${last.failure}`)} />}
    </>
  );
}
