import {limitOf} from '@foredue/domain/plans';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from './useWorkspace';

/**
 * Gives `open(thing, form, params)`, which shows the Plan screen in place of a
 * form that the server would refuse for want of room.
 */
export function useWithinPlan() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const directory = useWorkspace();

  return (thing, form, params) => {
    const count = limitOf(directory.workspace.planId, thing);
    if (directory[thing].length < count) {
      navigation.navigate(form, params);
    } else {
      navigation.navigate('Plan', {
        reason: t('plan.includes', {
          things: t(`plan.counts.${thing}`, {count}),
        }),
      });
    }
  };
}
