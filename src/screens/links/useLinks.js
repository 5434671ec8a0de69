import {pick} from 'es-toolkit';
import {fetchLinks} from '../../api/documents';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useKept} from '../../hooks/useServices';

export const useLinks = documentId =>
  useServerQuery(['links', documentId], client =>
    fetchLinks(client, documentId),
  );

/** The server keeps only a hash of a link's address, so the phone that made it keeps the address. */
export function useOwnLinks() {
  const [links = [], setLinks] = useKept('links');
  return {
    urlOf: ({id}) => links.find(link => link.id === id)?.url,
    keep: link =>
      setLinks([
        ...links.filter(({expiresAt}) => new Date(expiresAt) > new Date()),
        pick(link, ['id', 'url', 'expiresAt']),
      ]),
  };
}

export const titleOfAll = (t, documents) =>
  documents.length === 1
    ? documents[0].title
    : t('documents.count', {count: documents.length});
