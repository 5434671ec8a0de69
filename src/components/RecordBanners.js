import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../hooks/useWorkspace';
import Banner from './Banner';

/** Says why something filed under a company or branch cannot be changed. */
export function ReadOnlyBanner({place = {}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {me, readOnlyPlaceOf} = useWorkspace();
  const overLimit = readOnlyPlaceOf(place);
  return (
    (me.readOnly || Boolean(overLimit)) && (
      <Banner
        icon="lock-outline"
        text={
          overLimit
            ? t('plan.placeReadOnly', {name: overLimit.name})
            : t('plan.youAreReadOnly')
        }
        onPress={() => navigation.navigate('Plan')}
      />
    )
  );
}

export default function RecordBanners({record}) {
  const {t} = useTranslation();
  return (
    <>
      {record.isWaiting && (
        <Banner
          tone="neutral"
          icon="clock-outline"
          text={t('changes.savedHere')}
        />
      )}
      <ReadOnlyBanner place={record} />
    </>
  );
}
