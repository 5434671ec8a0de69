import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import EmptyState from './EmptyState';
import Page from './Page';

function Crashed({resetErrorBoundary}) {
  const {t} = useTranslation();
  return (
    <Page title={t('common.appName')}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crashed')}
        text={t('common.crashedText')}
        action={{
          title: t('common.goBack'),
          onPress: () => resetErrorBoundary(),
        }}
      />
    </Page>
  );
}

/** If what it holds throws, it shows a way back, which calls `onBack` and tries again. */
export default function ScreenBoundary({onBack, children}) {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onReset={onBack}>
      {children}
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`. A tab has nothing behind it, so it starts afresh. */
export function inBoundary({navigation, children}) {
  function leave() {
    if (navigation.getState().type === 'stack' && navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replaceParams({});
    }
  }
  return <ScreenBoundary onBack={leave}>{children}</ScreenBoundary>;
}
