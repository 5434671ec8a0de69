import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Page from '../../components/Page';
import ReviewFields from './ReviewFields';
import {useReview} from './useReview';

/** Closes with the accepted values. `typed` has the form's own, by name. */
export default function ScanReview({scan, typed, currency, onClose}) {
  const {t} = useTranslation();
  const review = useReview(scan, Object.keys(typed));
  const count = Object.keys(review.accepted).length;

  return (
    <Page
      title={t('scan.review')}
      onBack={() => onClose()}
      footer={
        <Button
          title={count > 0 ? t('scan.use', {count}) : t('scan.useNone')}
          disabled={!review.isValid}
          onPress={() => onClose(review.accepted)}
        />
      }>
      <ReviewFields review={review} typed={typed} currency={currency} />
    </Page>
  );
}
