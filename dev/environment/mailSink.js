import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './network.js';

/** Starts an SMTP server that passes each message to onMail and delivers none. */
export const startMailSink = (port, onMail) => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => {
      simpleParser(stream)
        .then(({ to, subject, text }) => onMail({ to: to.text, subject, text }))
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', error => console.error(`SMTP sink: ${error.message}`));
  return listenOnLoopback(smtpServer.server, port);
};
