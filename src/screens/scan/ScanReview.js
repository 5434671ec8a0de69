import {amount, day, line} from '@foredue/domain/schemas/fields';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Page from '../../components/Page';
import Scroll from '../../components/Scroll';
import {useSheets} from '../../hooks/useSheets';
import ReadValue, {confidenceOf} from './ReadValue';
import ScanPage from './ScanPage';

const RULES = {expiryDate: day, issueDate: day, amount};

/** Only a value that the reader is sure of starts ticked. */
const startingChoice = reading => ({
  reading,
  value: reading?.value ?? null,
  isTicked: Boolean(reading) && confidenceOf(reading) === 'high',
});

/** Closes with the accepted values. `typed` has the form's own, by name. */
export default function ScanReview({scan, typed, onClose}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const names = Object.keys(typed);
  const [choices, setChoices] = useState(() =>
    Object.fromEntries(
      names.map(name => [name, startingChoice(scan.result[name])]),
    ),
  );
  const [focus, setFocus] = useState(names.find(name => scan.result[name]));
  const ticked = names.filter(name => choices[name].isTicked);
  // On a small phone the keyboard needs the room that the page takes.
  const isTyping = names.some(name => choices[name].isTyping);
  const checked = name => (RULES[name] ?? line).safeParse(choices[name].value);

  function change(name, changes) {
    setChoices(all => ({...all, [name]: {...all[name], ...changes}}));
    if (scan.result[name]) {
      setFocus(name);
    }
  }

  async function leave() {
    const isCorrected = names.some(
      name => choices[name].value !== (scan.result[name]?.value ?? null),
    );
    if (!isCorrected || (await sheets.confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Page
      title={t('scan.review')}
      onBack={leave}
      footer={
        <Button
          title={
            ticked.length > 0
              ? t('scan.use', {count: ticked.length})
              : t('scan.useNone')
          }
          disabled={ticked.some(name => !checked(name).success)}
          onPress={() =>
            onClose(
              Object.fromEntries(
                ticked.map(name => [name, checked(name).data]),
              ),
            )
          }
        />
      }>
      {focus && !isTyping && (
        <ScanPage scan={scan} reading={choices[focus].reading} />
      )}
      <Scroll refreshControl={undefined}>
        <Card>
          {names.map(name => (
            <ReadValue
              key={name}
              name={name}
              isDay={RULES[name] === day}
              found={scan.result[name]}
              choice={choices[name]}
              error={
                choices[name].isTicked
                  ? checked(name).error?.issues[0]
                  : undefined
              }
              typed={typed[name]}
              isFocused={name === focus}
              onChange={changes => change(name, changes)}
            />
          ))}
        </Card>
      </Scroll>
    </Page>
  );
}
