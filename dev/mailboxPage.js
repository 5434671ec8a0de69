import {Eta} from 'eta';
import express from 'express';

const eta = new Eta({views: import.meta.dirname});

/** A page on which to read what the server sent by email and WhatsApp. */
export const createMailboxPage = ({mailbox, whatsApp, onForward}) =>
  express()
    .post('/', async (_request, response) => {
      await onForward();
      response.redirect('/');
    })
    .get('/', ({query}, response) => {
      const messages = [...mailbox.messages, ...whatsApp.messages]
        .sort((one, other) => one.date - other.date)
        .map((message, index) => ({...message, index}));
      const open = messages[Number(query.open)] ?? messages.at(-1);
      response.send(
        eta.render('mailboxPage', {messages: messages.reverse(), open}),
      );
    });
