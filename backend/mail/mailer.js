import nodemailer from 'nodemailer';
import { ApiError } from '../errors.js';
import { codeMail } from './code-mail.js';

// Short enough that the app hears of a stalled mail server before its own call times out.
const TIMEOUTS = { dnsTimeout: 4000, connectionTimeout: 4000, greetingTimeout: 6000, socketTimeout: 10_000 };

function mailFailure(error) {
  if (error.command === 'RCPT TO' && [501, 550, 553].includes(error.responseCode)) {
    const message = 'Mail to this address was refused. Check its spelling.';
    return new ApiError(422, 'mail_refused', message, { fields: { email: message } });
  }
  return new ApiError(503, 'mail_failed', 'The code could not be sent. Try again in a moment.', {
    cause: error,
  });
}

function smtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({ url: smtpUrl, ...TIMEOUTS }, { from: mailFrom });
  return {
    delivery: 'mail',
    async sendCode({ to, ...content }) {
      await transport.sendMail({ to: { address: to }, ...codeMail(content) }).catch((error) => {
        throw mailFailure(error);
      });
    },
  };
}

/** Two people may ask at once, so the line hints at the address without giving it. */
const terminalMailer = {
  delivery: 'terminal',
  async sendCode({ to, code }) {
    console.log(`One-time code for the address starting "${to.slice(0, 2)}": ${code}`);
  },
};

export const createMailer = (config) => (config.smtpUrl ? smtpMailer(config) : terminalMailer);
