import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAction} from '../hooks/useAction';
import {useServices} from '../hooks/useServices';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';
import {messageOf} from './toasts';

function Gone({text}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="file-hidden"
      title={t('common.gone')}
      text={text}
      action={
        navigation.canGoBack() && {
          title: t('common.goBack'),
          onPress: () => navigation.goBack(),
        }
      }
    />
  );
}

export function ErrorState({error, onRetry}) {
  const {t} = useTranslation();
  const {sync} = useServices();
  const retry = useAction(() => sync().then(onRetry));
  const isOffline = error.code === 'offline';
  if (error.code === 'not_found') {
    return <Gone text={messageOf(error)} />;
  }
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'common.notOnPhone' : 'common.couldNotLoad')}
      text={messageOf(error)}
      action={{
        title: t('common.retry'),
        onPress: retry.run,
        isBusy: retry.isRunning,
      }}
    />
  );
}

/** Renders `children(data)`, or until there is data a skeleton or the error. */
export default function Loaded({query: {data, error}, rows, children}) {
  if (data !== undefined) {
    return children(data);
  }
  return error ? <ErrorState error={error} /> : <Skeleton rows={rows} />;
}
