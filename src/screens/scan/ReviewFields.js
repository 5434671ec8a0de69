import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import Scroll from '../../components/Scroll';
import Section from '../../components/Section';
import {useSheets} from '../../hooks/useSheets';
import LinePicker from './LinePicker';
import ReadValue from './ReadValue';
import ScanPage from './ScanPage';
import {kindOfReading} from './readings';

/** The page, and each value of a review. `typed` has the values that they would replace, and `children` go above them. */
export default function ReviewFields({review, typed = {}, currency, children}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const {scan, names, choices, focus, tickAll} = review;
  // On a small phone the keyboard needs the room that the page takes.
  const isTyping = names.some(name => choices[name].isTyping);

  async function pickLine(name) {
    const reading = await sheets.open(LinePicker, {scan, name});
    if (reading) {
      review.change(name, {reading, value: reading.value, isTicked: true});
    }
  }

  return (
    <>
      {!isTyping && scan.pages.length > 0 && (
        <ScanPage
          scan={scan}
          reading={choices[focus].reading}
          onPress={() => pickLine(kindOfReading(focus) ? focus : 'title')}
        />
      )}
      <Scroll refreshControl={undefined}>
        {children}
        <Section
          title={t('scan.found')}
          action={tickAll && {title: t('scan.useAll'), onPress: tickAll}}>
          <Card>
            {names.map(name => (
              <ReadValue
                key={name}
                name={name}
                review={review}
                typed={typed[name]}
                currency={review.accepted.currency ?? currency}
                onPickLine={() => pickLine(name)}
              />
            ))}
          </Card>
        </Section>
      </Scroll>
    </>
  );
}
