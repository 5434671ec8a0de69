import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import RecordRow from '../../components/RecordRow';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import {useNewFiling} from '../../components/form/FilingFields';
import {useFormat} from '../../hooks/useFormat';
import {useOptions} from '../../hooks/useOptions';
import {useSheets} from '../../hooks/useSheets';

/** What a paper seems to be, and for a new document where it will be filed. */
export default function Proposal({action, document, isDoubtful, expense}) {
  const {t} = useTranslation();
  const format = useFormat();
  const sheets = useSheets();
  const {places} = useOptions();
  const [filing, remember] = useNewFiling('document');

  const choosePlace = () =>
    sheets
      .choose({title: t('tray.fileUnder'), options: places})
      .then(place => place && remember(place));

  return (
    <>
      {(!document || isDoubtful) && (
        <Card>
          <Row
            icon="plus"
            title={t('tray.proposals.add')}
            detail={format.place(filing) || t('tray.fileUnder')}
            {...(places.length > 1 && {onPress: choosePlace})}
          />
        </Card>
      )}
      {document && (
        <Section
          title={t(`tray.proposals.${isDoubtful ? 'doubtful' : action}`)}>
          <Card>
            <RecordRow record={document} note={document.number} />
          </Card>
          {expense && !isDoubtful && (
            <Text variant="caption" color="muted">
              {t('tray.addsExpense', {
                amount: format.money(expense.amount, expense.currency),
              })}
            </Text>
          )}
        </Section>
      )}
    </>
  );
}
