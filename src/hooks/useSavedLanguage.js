import i18next from 'i18next';
import {useEffect} from 'react';
import {chooseLanguage} from '../locales';
import {useServices} from './useServices';
import {useWorkspace} from './useWorkspace';

/** The app reads in the language that its person has saved, on whichever phone. */
export function useSavedLanguage() {
  const {device, sync} = useServices();
  const {language} = useWorkspace().me;
  useEffect(() => {
    // The inbox comes from the server in the language asked for.
    const isAnother = language !== i18next.language;
    chooseLanguage(device, language).then(() => isAnother && sync());
  }, [device, sync, language]);
}
