// The pages that open with no account. They show nothing internal.
import {todayIn} from '@foredue/domain/dates';
import {extensionOf} from '@foredue/domain/files';
import {formatDay} from '@foredue/domain/format';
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

export function sharedDocumentPage(context, token, shared, files) {
  const {language, now} = context;
  const {link, document, workspace} = shared;
  const t = translatorFor(language);
  const facts = {
    number: document.number,
    issuer: document.issuer,
    issueDate:
      document.issueDate && formatDay(document.issueDate, language, 'long'),
  };
  const urlOf = file => `${sharedUrl(context, token)}/files/${file.key}`;

  return renderHtml('sharedDocument', {
    language,
    heading: document.title,
    validity: validityOf(t, document, todayIn(workspace.timeZone, now)),
    facts: Object.entries(facts)
      .filter(([, value]) => value)
      .map(([name, value]) => ({label: t(`pages.${name}`), value})),
    newerVersion: document.nextVersionId && t('pages.newerVersion'),
    files: files.map((file, index) => ({
      url: urlOf(file),
      thumbnailUrl: file.thumbnail === 'ready' && `${urlOf(file)}/thumbnail`,
      label: t('pages.download', {
        type: extensionOf(file.key).toUpperCase(),
        place: index + 1,
        count: files.length,
      }),
    })),
    noFiles: files.length === 0 && t('pages.noFiles'),
    footer: t('pages.sharedBy', {
      workspace: workspace.name,
      until: todayIn(workspace.timeZone, link.expiresAt),
    }),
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
