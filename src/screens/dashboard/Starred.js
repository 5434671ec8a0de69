import {useNavigation} from '@react-navigation/native';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import RecordRow from '../../components/RecordRow';
import Section from '../../components/Section';
import {useStars} from '../../hooks/useStars';

/** A tap opens the file itself, for whoever is waiting to see it. */
export default function Starred() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {starred} = useStars();

  return (
    starred.length > 0 && (
      <Section title={t('dashboard.starred')}>
        <Card>
          {starred.map(document => (
            <RecordRow
              key={document.id}
              record={document}
              icon="star"
              {...(document.fileKeys.length > 0 && {
                onPress: () =>
                  navigation.navigate(
                    'Viewer',
                    pick(document, ['id', 'title', 'fileKeys']),
                  ),
              })}
            />
          ))}
        </Card>
      </Section>
    )
  );
}
