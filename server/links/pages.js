// The pages that open with no account. They show nothing internal.
import {todayIn} from '@foredue/domain/dates';
import {extensionOf} from '@foredue/domain/files';
import {formatDay} from '@foredue/domain/format';
import {compact, pick} from 'es-toolkit';
import {sharedUrl} from '../core/http/urls.js';
import {translatorFor} from '../core/locales/index.js';
import {renderHtml} from '../core/templates/index.js';

function validityOf(t, {expiryDate}, today) {
  if (!expiryDate) {
    return {tone: 'success', text: t('pages.noExpiry')};
  }
  return expiryDate < today
    ? {tone: 'danger', text: t('pages.expired', {expiryDate})}
    : {tone: 'success', text: t('pages.validUntil', {expiryDate})};
}

export function sharedDocumentPage(
  context,
  token,
  {link, documents, workspace},
  files,
) {
  const {language, now} = context;
  const t = translatorFor(language);
  const url = sharedUrl(context, token);

  const describeFile = ({key, thumbnail}, index, all) => ({
    url: `${url}/files/${key}`,
    hasThumbnail: thumbnail === 'ready',
    label: t('pages.download', {
      type: extensionOf(key).toUpperCase(),
      place: index + 1,
      count: all.length,
    }),
  });

  const describe = document => ({
    title: compact([document.title, document.distinction]).join(' · '),
    validity: validityOf(t, document, todayIn(workspace.timeZone, now)),
    facts: Object.entries({
      ...pick(document, ['holder', 'number', 'issuer']),
      issueDate:
        document.issueDate && formatDay(document.issueDate, language, 'long'),
    })
      .filter(([, value]) => value)
      .map(([name, value]) => ({label: t(`pages.${name}`), value})),
    newerVersion: document.nextVersionId && t('pages.newerVersion'),
    files: files
      .filter(({documentId}) => documentId === document.id)
      .map(describeFile),
    noFiles: document.fileKeys.length === 0 && t('pages.noFiles'),
  });

  return renderHtml('sharedDocument', {
    language,
    heading: t('pages.heading', {
      count: documents.length,
      title: documents[0].title,
    }),
    all: files.length > 1 && {
      url: `${url}/all.zip`,
      label: t('pages.downloadAll'),
    },
    documents: documents.map(describe),
    footer: t('pages.sharedBy', {
      workspace: workspace.name,
      until: todayIn(workspace.timeZone, link.expiresAt),
    }),
  });
}

export function passwordPage({language}, refusal, postsTo) {
  const t = translatorFor(language);
  const {label, ...words} = t('pages.password', {returnObjects: true});
  return renderHtml('form', {
    language,
    ...words,
    postsTo,
    problem: refusal && t(`errors.${refusal.code}`, refusal.values),
    fields: [{name: 'password', type: 'password', label}],
  });
}

export function deadLinkPage({language}) {
  const t = translatorFor(language);
  return renderHtml('message', {
    language,
    heading: t('pages.deadLink.heading'),
    text: t('pages.deadLink.text'),
  });
}

export function openInAppPage({language}, screen) {
  const t = translatorFor(language);
  return renderHtml('message', {
    language,
    heading: t('pages.openApp.heading'),
    text: t('pages.openApp.text'),
    action: {label: t('mail.openApp'), url: `foredue://${screen}`},
  });
}
