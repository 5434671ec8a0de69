import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import Section from '../../components/Section';
import {useOptions} from '../../hooks/useOptions';
import {useWorkspace} from '../../hooks/useWorkspace';

export default function CategoriesScreen({navigation}) {
  const {t} = useTranslation();
  const {find} = useWorkspace();
  const {categoriesOf} = useOptions();
  const edit = category => navigation.navigate('CategoryForm', {category});
  return (
    <Screen title={t('common.screens.Categories')}>
      <Scroll>
        {['document', 'expense'].map(kind => (
          <Section
            key={kind}
            title={t(`common.kinds.${kind}`)}
            action={{
              title: t('common.add'),
              label: t(`companies.addCategoryFor.${kind}`),
              onPress: () => edit({kind}),
            }}>
            <Card>
              {categoriesOf(kind).map(({value, ...row}) => (
                <Row key={value} {...row} onPress={() => edit(find(value))} />
              ))}
            </Card>
          </Section>
        ))}
      </Scroll>
    </Screen>
  );
}
