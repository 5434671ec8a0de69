// A 5xx reply is often the sender's own trouble, such as a spent quota, and
// passes. Only what is wrong with the recipient or the message itself is final.
const BAD_RECIPIENT = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];
const TOO_LARGE = ['5.2.3', '5.3.4'];

// For servers that give no enhanced status code.
const SAYS_UNKNOWN =
  /(unknown|invalid|no such) (user|recipient|mailbox|address)|(user|recipient|mailbox|address|account)\b.*\b(unknown|not found|does not exist)/i;
const SAYS_TOO_LARGE = /too (large|big)|message size|size limit/i;

/** The reason why trying again cannot help, or null if it may. */
export function finalRefusalIn({response = '', command}) {
  const [, code, status] =
    /^(5\d\d)(?:[ -]#?(5\.\d+\.\d+))?/.exec(response) ?? [];
  const isBare = Boolean(code?.startsWith('55')) && !status;
  if (TOO_LARGE.includes(status) || (isBare && SAYS_TOO_LARGE.test(response))) {
    return 'message_refused';
  }
  // Postfix holds its verdict on the sender back until it hears the recipient.
  const isAboutSender =
    command === 'MAIL FROM' || /\bsender (address|verify)/i.test(response);
  const isUnknown =
    BAD_RECIPIENT.includes(status) || (isBare && SAYS_UNKNOWN.test(response));
  return isUnknown && !isAboutSender ? 'address_refused' : null;
}
