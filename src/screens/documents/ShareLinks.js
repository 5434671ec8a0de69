import {useTranslation} from 'react-i18next';
import {fetchLinks, revokeLink} from '../../api/documents';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Section from '../../components/Section';
import {showToast} from '../../components/toasts';
import {useAction} from '../../hooks/useAction';
import {joined, useFormat} from '../../hooks/useFormat';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWrite} from '../../hooks/useWrite';

export default function ShareLinks({document}) {
  const {t} = useTranslation();
  const format = useFormat();
  const sheets = useSheets();
  const write = useWrite();
  const {can} = useWorkspace();
  const {data: links = []} = useServerQuery(['links', document.id], client =>
    fetchLinks(client, document.id),
  );
  const revoke = useAction(async id => {
    if (
      await sheets.confirm({
        title: t('files.revokeTitle'),
        text: t('files.revokeText'),
        confirm: t('files.revoke'),
      })
    ) {
      await write(revokeLink, id);
      showToast(t('files.revoked'));
    }
  });

  return (
    links.length > 0 && (
      <Section title={t('files.links')}>
        <Card>
          {links.map(({id, version, openings, expiresAt, createdBy}) => (
            <Row
              key={id}
              icon="link-variant"
              title={t('files.linkUntil', {date: format.dayOf(expiresAt)})}
              detail={joined(
                t('files.openings', {count: openings}),
                t('documents.version', {version}),
                format.person(createdBy),
              )}
              action={
                can('editItems') && (
                  <IconButton
                    icon="link-variant-off"
                    color="danger"
                    label={t('files.revoke')}
                    onPress={() => revoke.run(id)}
                  />
                )
              }
            />
          ))}
        </Card>
      </Section>
    )
  );
}
