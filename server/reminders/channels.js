/**
 * How a message leaves by each channel outside the app. Each gives what there
 * is to record of the sending, or rejects with a SendFailure.
 */
export const SEND_BY_CHANNEL = {
  async email({mailer, member}, {letter}, id) {
    await mailer.send({to: member.email, letter, id});
    return {};
  },

  async whatsapp({whatsApp, member, workspace}, {count, mostUrgent}) {
    const whatsAppMessageId = await whatsApp.send({
      to: member.whatsapp,
      language: member.language,
      parameters: [workspace.name, String(count), mostUrgent],
    });
    return {whatsAppMessageId};
  },
};
